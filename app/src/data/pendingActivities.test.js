// Merging the offline queue into fetched activities.
import { withPending } from './pendingActivities';

const activity = (id, typeId, minutes, fields) => ({
  id,
  typeId,
  day: '2027-01-13',
  startedAt: '2027-01-13T09:00:00+00:00',
  durationSec: minutes * 60,
  ...fields,
});
const queued = (method, changed, previous) => ({
  method,
  state: 'queued',
  meta: { activity: changed, previous },
});
const xpById = (activities) => Object.fromEntries(activities.map(({ id, xp }) => [id, xp]));

const walk = activity('walk', 'walking', 200, { xp: 400 });
const run = activity('run', 'running', 100, { startedAt: '2027-01-13T18:00:00+00:00' });

test('a pending activity takes its place and its share of the cap', () => {
  expect(withPending([walk], [queued('POST', run)])).toMatchObject([
    { id: 'run', xp: 400, pending: true },
    { id: 'walk', xp: 280, cappedMinutes: 60 },
  ]);
});

test('one that the server already lists, after a lost reply, shows once', () => {
  expect(withPending([walk], [queued('POST', walk)])).toHaveLength(1);
});

test('a pending answer stands in for the day’s answer, whatever its id', () => {
  const answers = [activity('server', 'daily-question', 0), activity('phone', 'daily-question', 0)];
  expect(xpById(withPending([answers[0]], [queued('POST', answers[1])]))).toEqual({ phone: 5 });
});

test('deleting an activity, or moving it to another day, frees its minutes', () => {
  const fetched = [
    { ...run, xp: 400 },
    { ...walk, xp: 280 },
  ];
  const moved = { ...run, day: '2027-01-12', startedAt: '2027-01-12T12:00:00+00:00' };
  expect(xpById(withPending(fetched, [queued('DELETE', run)]))).toEqual({ walk: 400 });
  expect(xpById(withPending(fetched, [queued('PATCH', moved, run)]))).toEqual({ walk: 400, run: 400 });
});
