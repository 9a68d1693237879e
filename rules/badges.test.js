// The shape of the ladders, and the dates that a history gives.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BADGES, earnedDays, isEarned, LADDERS } from './badges.js';
import { addDays } from './days.js';
import { streakOver } from './streak.js';

test('six ladders each rise through at least five tiers', () => {
  assert.deepEqual(Object.keys(LADDERS), ['body', 'mind', 'spirit', 'level', 'streak', 'learning']);
  for (const { tiers } of Object.values(LADDERS)) {
    const thresholds = Object.values(tiers);
    assert.ok(thresholds.length >= 5);
    assert.ok(thresholds.every((threshold, index) => threshold > (thresholds[index - 1] ?? 0)));
  }
});

test("a badge's date is the first day whose history, added up afresh, earns it", () => {
  const amounts = { xp: 900, bodyMinutes: 300, mindMinutes: 60, spiritEntries: 3, answers: 1 };
  const activeDay = fc.record(
    Object.fromEntries(Object.entries(amounts).map(([name, max]) => [name, fc.nat(max)])),
  );
  const totalsOver = (days) => ({
    ...Object.fromEntries(
      Object.keys(amounts).map((name) => [name, days.reduce((sum, day) => sum + day[name], 0)]),
    ),
    ...streakOver(days.map(({ day }) => day)),
    taskAnswers: 0,
  });

  const property = fc.property(fc.array(fc.option(activeDay), { maxLength: 40, size: 'max' }), (calendar) => {
    const history = calendar.flatMap((day, index) =>
      day ? { ...day, day: addDays('2026-12-20', index) } : [],
    );
    const totals = history.map((_, index) => totalsOver(history.slice(0, index + 1)));
    const days = earnedDays(history);
    for (const badge of BADGES) {
      assert.equal(days.get(badge.id), history[totals.findIndex((soFar) => isEarned(badge, soFar))]?.day);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 100 });
});
