// Puts into words what became of a workout from the health store, and why.
import { activityType } from '@wellbeing/rules/catalogue';
import { appName } from '@wellbeing/rules/healthApps';
import { LIMITS } from '@wellbeing/rules/limits';
import { BODY_MINUTES_CAP } from '@wellbeing/rules/xp';
import { formatMinutes, formatNumber } from '../../data/format';

const EVERYDAY_NAMES = { running: 'run', walking: 'walk', cycling: 'ride', swimming: 'swim', hiking: 'hike' };

const INVALID_BECAUSE = {
  'too-short': 'It had less than a minute of active time.',
  'too-long': `It lasted more than ${LIMITS.recordingSpanDays} days.`,
  'too-old': `It is more than ${LIMITS.timedDaysBack} days old.`,
  malformed: "Its details couldn't be read.",
};

function nameOf({ typeId, source, origin }) {
  const kind = EVERYDAY_NAMES[typeId] ?? `${activityType(typeId).name} session`;
  return source === 'gps' ? `your GPS ${kind}` : `your ${kind} from ${appName(origin)}`;
}

const whyNotInFull = ({ sharedMinutes, cappedMinutes }) =>
  [
    sharedMinutes > 0 && `${formatMinutes(sharedMinutes)} of it already counted in another workout.`,
    cappedMinutes > 0 &&
      `${formatMinutes(cappedMinutes)} of it went past the daily XP limit of ${formatMinutes(BODY_MINUTES_CAP)}.`,
  ]
    .filter(Boolean)
    .join(' ');

export function fateOf(workout) {
  switch (workout.status) {
    case 'counted':
      return { label: `+${formatNumber(workout.xp)} XP`, tone: 'success', why: whyNotInFull(workout) };
    case 'overlap':
      return { label: 'Skipped', why: `Same workout as ${nameOf(workout.keptOutBy)}.` };
    case 'copy-of-deleted':
      return { label: 'Skipped', why: `Same workout as ${nameOf(workout.keptOutBy)}, which you deleted.` };
    case 'deleted':
      return { label: 'Deleted', why: "You deleted it, so it won't be imported again." };
    default:
      return { label: 'Left out', tone: 'warning', why: INVALID_BECAUSE[workout.reason] };
  }
}
