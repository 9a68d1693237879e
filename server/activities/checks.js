// Whether a typed entry, a GPS record or a session in the app may be stored.
import { DAY_MS, dayAt, MINUTE_MS } from '#rules/days';
import { entryProblems } from '#rules/entry';
import { LIMITS, SESSION_MINUTES } from '#rules/limits';
import { sharedTime, spanOf } from '#rules/overlap';
import { wholeMinutes } from '#rules/xp';
import { prepared } from '../database/prepared.js';
import { refusal, refuseProblems } from '../errors.js';
import { countedActivities } from '../ledger/activityRows.js';
import { dayIn } from '../time.js';

// Someone who has just flown east is already in a day that their stored time zone hasn't reached.
function latestToday({ me, now }, offsetMinutes) {
  const [byZone, byOffset] = [dayIn(me.timezone, now), dayAt(now, offsetMinutes)];
  return byOffset > byZone ? byOffset : byZone;
}

// An edit that leaves the date alone is fine however old the entry is.
export function checkTyped(context, row, { isDateNew }) {
  const today = isDateNew ? latestToday(context, row.offsetMinutes) : row.day;
  refuseProblems(entryProblems(row, { today, daysBack: LIMITS.typedDaysBackAccepted }));
}

function timeProblems({ startedAt, endedAt }, now) {
  if (startedAt < now - LIMITS.timedDaysBack * DAY_MS) {
    return { startedAt: `startedAt can be ${LIMITS.timedDaysBack} days ago at most.` };
  }
  if (endedAt <= startedAt) return { endedAt: 'endedAt must be after startedAt.' };
  if (endedAt > now + LIMITS.clockAheadMinutes * MINUTE_MS) {
    return { endedAt: "That activity ends in the future (endedAt). Check the phone's clock." };
  }
  if (endedAt - startedAt > LIMITS.recordingSpanDays * DAY_MS) {
    return { endedAt: `endedAt can be ${LIMITS.recordingSpanDays} days after startedAt at most.` };
  }
  return {};
}

export function checkBodyType({ pillar }) {
  if (pillar !== 'body') refuseProblems({ typeId: 'typeId must be a Body activity.' });
}

export function checkGps({ now }, row) {
  checkBodyType(row);
  refuseProblems(timeProblems(row, now));
}

const selectSessionsDuring = prepared((db, { userId, startedAt, endedAt }) =>
  countedActivities(db, userId)
    .where('endedAt', '>', startedAt)
    .where('startedAt', '<', endedAt)
    .where('source', '=', 'app'),
);

const mostlyOverlap = (a, b) => 2 * sharedTime(a, b) > Math.min(spanOf(a), spanOf(b));

export async function checkSession({ db, now }, row) {
  const length = SESSION_MINUTES[row.typeId];
  if (!length) refuseProblems({ typeId: 'typeId must be breathing or focus when source is app.' });
  refuseProblems(timeProblems(row, now));
  const minutes = wholeMinutes(row.durationSec);
  if (minutes < length.min || minutes > length.max) {
    refuseProblems({
      durationSec: `A ${row.typeId} session lasts ${length.min} to ${length.max} minutes (durationSec).`,
    });
  }
  if ((await selectSessionsDuring(db, row)).some((other) => mostlyOverlap(row, other)))
    throw refusal('session_overlap');
}
