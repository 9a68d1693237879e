// The XP that Home shows as pending.
import { pendingXp } from './pendingXp';

const TODAY = '2027-01-06';
const LAST_WEEK = '2026-12-30';

const activity = (id, typeId, minutes, day = TODAY) => ({
  id,
  typeId,
  day,
  startedAt: `${day}T12:00:00+00:00`,
  durationSec: minutes * 60,
});
const queued = (method, meta, more) => ({ method, meta, state: 'queued', ...more });
const save = (saved, more) => queued('POST', { activity: saved }, more);
const xpOf = (items, recent = []) => pendingXp(items, { recent, recentFrom: '2027-01-05', fetchedAt: 1000 });

const walk = activity('walk', 'walking', 30);
const oldWalk = activity('old', 'walking', 30, LAST_WEEK);

test('a queued 30-minute walk is 60 XP, and an item that earns nothing adds none', () => {
  expect(xpOf([save(walk), queued('POST', {})])).toBe(60);
});

test("the day's cap counts what the server already has", () => {
  expect(xpOf([save(activity('run', 'running', 100))], [activity('long', 'walking', 200)])).toBe(680 - 400);
});

test('an applied item is in the XP already, but still uses up the cap', () => {
  const applied = save(activity('long', 'walking', 230), { state: 'applied' });
  expect(xpOf([applied])).toBe(0);
  expect(xpOf([applied, save(walk)])).toBe(20);
});

test('an item whose reply was lost is not added on top of the XP that it earned', () => {
  expect(xpOf([save(walk, { firstSentAt: 900 })], [walk])).toBe(0);
  expect(xpOf([save(oldWalk, { firstSentAt: 900 })])).toBe(0);
  expect(xpOf([save(oldWalk, { firstSentAt: 1100 })])).toBe(60);
});

test("a day's answer earns once, whatever id the server gave it", () => {
  const answer = save(activity('mine', 'daily-question', 0));
  expect(xpOf([answer])).toBe(5);
  expect(xpOf([answer], [activity('theirs', 'daily-question', 0)])).toBe(0);
});

test.each([
  ['today', walk, [walk]],
  ['last week', oldWalk, []],
])('edits and deletions from %s count the difference', (_when, previous, recent) => {
  const longer = { ...previous, durationSec: 45 * 60 };
  const edit = queued('PATCH', { activity: longer, previous });
  expect(xpOf([edit], recent)).toBe(30);
  expect(xpOf([edit, queued('DELETE', { activity: longer })], recent)).toBe(-60);
  expect(xpOf([save(previous), edit])).toBe(90);
  expect(xpOf([save(previous), queued('DELETE', { activity: previous })])).toBe(0);
});
