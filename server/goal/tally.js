// A company's total for a month. No row holds it, so that nobody's save waits for anyone else's.
import { LRUCache } from 'lru-cache';
import { GOAL_METRICS } from '#rules/rewards';
import { prepared } from '../database/prepared.js';
import { perServer } from '../perServer.js';

// With more people than this, a tally is reused for a time in proportion to what it cost: 0.8 s at 10,000.
export const ALWAYS_RECOUNTED = 100;
const REUSED_MS_PER_PERSON = 0.08;

const selectAmounts = Object.fromEntries(
  Object.entries(GOAL_METRICS).map(([metric, column]) => [
    metric,
    prepared((db, { orgId, month }) =>
      db
        .selectFrom('months')
        .select(['userId', `${column} as amount`])
        .where('orgId', '=', orgId)
        .where('month', '=', month),
    ),
  ]),
);

async function count(db, goal) {
  const tally = { total: 0, amounts: new Map() };
  for (const { userId, amount } of await selectAmounts[goal.metric](db, goal)) {
    tally.total += amount;
    tally.amounts.set(userId, amount);
  }
  return tally;
}

const remembered = perServer(() => new LRUCache({ max: 100 }));

async function tallyFor({ db, server, now }, goal) {
  const key = `${goal.orgId} ${goal.month} ${goal.metric}`;
  const tallies = remembered(server);
  const last = tallies.get(key);
  if (last && Math.abs(now - last.countedAt) < last.people * REUSED_MS_PER_PERSON) return last.counting;

  const counting = count(db, goal);
  // Requests that come while a big company is being recounted wait for this count.
  if (last) tallies.set(key, { ...last, counting, countedAt: now });
  const tally = await counting;
  const people = tally.amounts.size;
  if (people > ALWAYS_RECOUNTED) tallies.set(key, { counting, countedAt: now, people });
  else tallies.delete(key);
  return tally;
}

// The caller's own amount is always the fresh `mine`, so they see their save at once.
export async function companyTotal(context, goal, mine) {
  const { total, amounts } = await tallyFor(context, goal);
  return total - (amounts.get(context.me.id) ?? 0) + mine;
}
