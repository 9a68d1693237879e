// The stopwatch reads the same whenever it is asked.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  activeMs,
  isPaused,
  pauseWatch,
  ranUntil,
  resumeWatch,
  startWatch,
  wasRunningAt,
} from './stopwatch.js';

const paused = pauseWatch(startWatch(1000), 4000);
const resumed = resumeWatch(paused, 9000);

test('time stands still during a pause and goes on after it', () => {
  assert.equal(activeMs(startWatch(1000), 4000), 3000);
  assert.equal(activeMs(paused, 8000), 3000);
  assert.equal(activeMs(resumed, 11_000), 5000);
  assert.deepEqual([isPaused(paused), isPaused(resumed)], [true, false]);
});

test('a paused watch last ran when it was paused', () => {
  assert.equal(ranUntil(paused, 8000), 4000);
  assert.equal(ranUntil(resumed, 11_000), 11_000);
});

test('pausing or resuming twice changes nothing', () => {
  assert.deepEqual(pauseWatch(paused, 5000), paused);
  assert.deepEqual(resumeWatch(resumed, 10_000), resumed);
});

test('a watch survives being stored as JSON', () => {
  assert.deepEqual(resumeWatch(JSON.parse(JSON.stringify(paused)), 9000), resumed);
});

test('a clock that was set back gives no negative time', () => {
  assert.equal(activeMs(startWatch(1000), 0), 0);
  assert.equal(activeMs(resumeWatch(paused, 0), 0), 3000);
});

test('a moment is judged by its own time', () => {
  const times = [500, 1000, 4000, 6000, 9000, 12_000];
  assert.deepEqual(
    times.filter((time) => wasRunningAt(resumed, time)),
    [1000, 4000, 9000, 12_000],
  );
});
