// Days in named time zones, around clock changes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayIn, instantIn, isTimeZone, startOfDayIn } from './time.js';

test('a day starts at its first instant, whatever the clocks do', () => {
  const starts = [
    ['UTC', '2027-01-01T00:00:00+00:00'],
    ['Europe/Berlin', '2027-03-28T00:00:00+01:00'],
    ['Europe/Berlin', '2027-03-29T00:00:00+02:00'],
    ['Pacific/Auckland', '2027-04-04T00:00:00+13:00'],
    ['Asia/Kathmandu', '2027-06-01T00:00:00+05:45'],
    // Midnight is skipped there on that day.
    ['America/Havana', '2024-03-10T01:00:00-04:00'],
  ];
  for (const [zone, instant] of starts) {
    const start = startOfDayIn(zone, instant.slice(0, 10));
    assert.equal(instantIn(zone, start), instant);
    assert.ok(dayIn(zone, start - 1) < dayIn(zone, start));
  }
});

test('only real time zones are accepted', () => {
  assert.deepEqual(['Europe/Berlin', 'Mars/Olympus', ''].map(isTimeZone), [true, false, false]);
});
