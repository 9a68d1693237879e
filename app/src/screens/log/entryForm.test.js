// What the form makes of dates, and what an edit sends.
import { changesFrom, fieldsOf, readForm } from './entryForm';

const now = new Date(2027, 2, 31, 23, 50);
const old = {
  id: 'old',
  source: 'manual',
  typeId: 'running',
  day: '2026-01-05',
  startedAt: '2026-01-05T07:00:00+09:00',
  durationSec: 1725,
  distanceM: 5004,
  buddy: false,
};

const edit = (edits, units = 'km') =>
  readForm({ ...fieldsOf(old, units), ...edits }, { original: old, isSaved: true, units, sameDay: [], now });

test.each(['km', 'mi'])('an untouched form in %s changes nothing, however old the entry', (units) => {
  const { activity, problems } = edit({}, units);
  expect([changesFrom(old, activity), problems]).toEqual([{}, {}]);
});

test('an edit sends only what changed', () => {
  expect(changesFrom(old, edit({ duration: '30', buddy: true }).activity)).toEqual({
    durationSec: 1800,
    buddy: true,
  });
  expect(changesFrom(old, edit({ distance: '' }).activity)).toEqual({ distanceM: null });
  expect(changesFrom(old, edit({ typeId: 'yoga' }).activity)).toEqual({ typeId: 'yoga', distanceM: null });
});

test('a new date is sent as an instant on that day', () => {
  expect(edit({ day: '2027-03-31' }).activity.startedAt).toMatch(/^2027-03-31T23:50:00[+-]/);
  expect(edit({ day: '2027-03-01' }).activity.startedAt).toMatch(/^2027-03-01T12:00:00[+-]/);
});

test.each(['', '2027-04-01', '2027-02-28', '0002-03-30', '20270-03-30'])(
  'the date "%s" is refused',
  (day) => {
    expect(Object.keys(edit({ day }).problems)).toEqual(['startedAt']);
  },
);
