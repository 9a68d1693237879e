// Moves a person's challenge totals by the difference that a change to their activities makes.
import { contributionOf, tally } from '#rules/challenges/counting';
import { PILLAR_PARTS } from '#rules/challenges/parts';
import { isPostgres } from '../database/dialect.js';
import { prepared } from '../database/prepared.js';
import { effectOf } from './counted.js';
import { COUNTING_COLUMNS, participating, withTargets } from './rows.js';
import { saveTotals } from './totals.js';

const TALLIED = [...PILLAR_PARTS, 'activeDays'];
const AFFECTS_COUNTING = ['day', 'startedAt', 'durationSec', 'sharedMinutes', 'buddy'];

// Locks only the person's own rows: the challenge's row is shared by a whole company.
const selectOpen = prepared((db, { userId, now }) =>
  participating(db)
    .select(COUNTING_COLUMNS)
    .where('participations.userId', '=', userId)
    .where('participations.joined', '=', 1)
    .where('participations.final', '=', 0)
    .where('challenges.finalAt', '>', now)
    .orderBy('participations.challengeId')
    .$if(isPostgres(db), (select) => select.forNoKeyUpdate('participations')),
);

// After waiting for an edit's lock, PostgreSQL gives the new participation beside the old challenge.
async function openParticipations({ db, me, now }) {
  const read = () => selectOpen(db, { userId: me.id, now });
  let rows = await read();
  if (rows.some((row) => row.countedRevision !== row.revision)) rows = await read();
  return rows.map(withTargets);
}

function newOrEdited(before, after) {
  const earlier = new Map(before.map((activity) => [activity.id, activity]));
  return after.filter((activity) =>
    AFFECTS_COUNTING.some((column) => earlier.get(activity.id)?.[column] !== activity[column]),
  );
}

// `days` holds each touched day's counted activities, before and after the change.
export async function settleChallenges(context, days) {
  const rows = await openParticipations(context);
  if (rows.length === 0) return [];
  const before = days.flatMap((day) => day.before);
  const after = days.flatMap((day) => day.after);
  const saved = newOrEdited(before, after);

  const effects = [];
  for (const row of rows) {
    const [was, is] = [tally(row, row, before), tally(row, row, after)];
    const counts = Object.fromEntries(TALLIED.map((name) => [name, row[name] + is[name] - was[name]]));
    const reasons = saved.map((activity) => contributionOf(row, row, activity).reason);
    const reason = reasons.length > 0 && reasons.every(Boolean) ? reasons[0] : null;
    if (reason || TALLIED.some((name) => is[name] !== was[name])) {
      effects.push(effectOf(row, await saveTotals(context, row, counts), reason));
    }
  }
  return effects;
}
