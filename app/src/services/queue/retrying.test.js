// Backoff, on a fake clock.
import { retrying } from './retrying';

let tries;
const failing = async () => {
  tries.push(Date.now());
  return false;
};
const waits = () => tries.slice(1).map((time, index) => time - tries[index]);

beforeEach(() => {
  jest.useFakeTimers();
  tries = [];
});

test('waits double up to a minute, with jitter, and never stop', async () => {
  retrying(failing).soon();
  await jest.advanceTimersByTimeAsync(60 * 60_000);

  expect(tries.length).toBeGreaterThan(60);
  waits().forEach((wait, index) => {
    const ceiling = Math.min(60_000, 2000 * 2 ** index);
    expect(wait).toBeGreaterThanOrEqual(ceiling / 2);
    expect(wait).toBeLessThanOrEqual(ceiling);
  });
  expect(new Set(waits().slice(10)).size).toBeGreaterThan(10);
});

test('a wait is stretched to the least that is asked for', async () => {
  retrying(failing, () => 90_000).soon();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(waits()).toEqual([90_000]);
});

test('`soon` respects a backoff and `now` cuts it short', async () => {
  const job = retrying(failing);
  await job.soon();
  await job.soon();
  expect(tries).toHaveLength(1);
  await job.now();
  expect(tries).toHaveLength(2);
});

test('requests made during a run lead to one more run, after it', async () => {
  const steps = [];
  const job = retrying(async () => {
    steps.push('start');
    await null;
    steps.push('end');
    return true;
  });
  await Promise.all([job.soon(), job.soon(), job.now()]);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});
