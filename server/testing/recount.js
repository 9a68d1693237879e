// Works out everyone's totals again from their stored activities, sharing no arithmetic with the ledger.
import assert from 'node:assert/strict';
import { activityType } from '#rules/catalogue';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const minutes = (row) => Math.max(0, Math.floor(row.durationSec / 60) - (row.sharedMinutes ?? 0));
const ofPillar = (rows, pillar) => rows.filter(({ typeId }) => activityType(typeId).pillar === pillar);

// Lists every Body minute at its rate, and pays the best 240.
export function xpOfDay(rows) {
  const rates = ofPillar(rows, 'body').flatMap((row) =>
    Array(minutes(row)).fill(activityType(row.typeId).xpPerMinute),
  );
  return (
    sum(rates.sort((a, b) => b - a).slice(0, 240)) +
    2 * sum(ofPillar(rows, 'mind').map(minutes)) +
    5 * rows.filter(({ typeId }) => typeId === 'daily-question').length +
    10 * Math.min(1, ofPillar(rows, 'spirit').length)
  );
}

function longestRun(days) {
  const times = new Set(days.map(Date.parse));
  const runFrom = (time) => (times.has(time) ? 1 + runFrom(time + 86_400_000) : 0);
  return Math.max(0, ...[...times].map(runFrom));
}

export async function assertTotalsEqualRecount(db) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [activities, days, months] = [await all('activities'), await all('days'), await all('months')];

  for (const standing of await all('standings')) {
    const own = (rows) => rows.filter(({ userId }) => userId === standing.userId);
    const live = own(activities).filter(({ deletedAt, skipped }) => deletedAt === null && skipped === null);
    const xpByRate = new Map();
    for (const { day, xp, pointsPerXp } of own(days)) {
      assert.equal(xp, xpOfDay(live.filter((row) => row.day === day)), `XP on ${day}`);
      xpByRate.set(pointsPerXp, (xpByRate.get(pointsPerXp) ?? 0) + xp);
    }
    for (const { month, bodyMinutes } of own(months)) {
      assert.equal(
        bodyMinutes,
        sum(
          ofPillar(live, 'body')
            .filter(({ day }) => day.startsWith(month))
            .map(minutes),
        ),
        `minutes in ${month}`,
      );
    }
    assert.equal(standing.xp, sum([...xpByRate.values()]));
    assert.equal(standing.xp, sum(live.map(({ xp }) => xp)));
    assert.equal(standing.pointsEarned, sum([...xpByRate].map(([rate, xp]) => Math.floor(xp / rate))));
    assert.equal(standing.activities + standing.answers, live.length);
    assert.equal(standing.longestStreak, longestRun(live.map(({ day }) => day)));
  }
}
