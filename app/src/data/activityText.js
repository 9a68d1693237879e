// How an activity's amount and pace are written.
import { activityType } from '@wellbeing/rules/catalogue';
import { METRES_IN } from '@wellbeing/rules/entry';
import { formatClock, formatDistance, formatDuration, formatPace, formatSpeed } from './format';

const timePer = (lapMetres, lapName) => (seconds, metres) =>
  `${formatClock(Math.round((seconds * lapMetres) / metres))} /${lapName}`;

const swimPaces = { km: timePer(100, '100 m'), mi: timePer(100 * METRES_IN.yd, '100 yd') };

const PACES = {
  perKm: { label: 'Pace', format: formatPace },
  speed: { label: 'Speed', format: formatSpeed },
  per100m: { label: 'Pace', format: (seconds, metres, units) => swimPaces[units](seconds, metres) },
  // Rowers use metres everywhere.
  per500m: { label: 'Pace', format: timePer(500, '500 m') },
};

// `{ label, text }`, or null for an activity that has no pace.
export function paceOf({ typeId, durationSec, distanceM }, units) {
  const pace = PACES[activityType(typeId).pace];
  if (!pace || !distanceM || !durationSec) return null;
  return { label: pace.label, text: pace.format(durationSec, distanceM, units) };
}

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

// "30 min · 2.50 km"; empty for a journal entry or an answer.
export const amountOf = ({ durationSec, distanceM }, units) =>
  joinFacts(durationSec && formatDuration(durationSec), distanceM && formatDistance(distanceM, units));

// "1 h 30 min" and "2:05 /100 m" as a figure, to show large, and the unit that ends it.
export function splitUnit(text) {
  const [, figure, unit] = /^(.+?) (\/.+|\S+)$/.exec(text);
  return { figure, unit };
}
