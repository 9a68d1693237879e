// A stopwatch made of timestamps, so that it is still right after the app was asleep or closed.
// A watch is { startedAt, pauses: [{ from, to }] } in epoch milliseconds; an open pause has no `to`.

export const startWatch = (now) => ({ startedAt: now, pauses: [] });

const openPause = (watch) => watch.pauses.find((pause) => pause.to === undefined);

export const isPaused = (watch) => openPause(watch) !== undefined;

// When the watch was last started, paused or resumed.
export function lastChange(watch) {
  const pause = watch.pauses.at(-1);
  return pause?.to ?? pause?.from ?? watch.startedAt;
}

// A phone's clock can be set back, which must never give a stretch of negative length.
const notBeforeLastChange = (watch, now) => Math.max(now, lastChange(watch));

export function pauseWatch(watch, now) {
  if (isPaused(watch)) return watch;
  return { ...watch, pauses: [...watch.pauses, { from: notBeforeLastChange(watch, now) }] };
}

export function resumeWatch(watch, now) {
  const to = notBeforeLastChange(watch, now);
  return { ...watch, pauses: watch.pauses.map((pause) => ({ to, ...pause })) };
}

// The last moment, up to now, at which the watch ran.
export const ranUntil = (watch, now) => openPause(watch)?.from ?? notBeforeLastChange(watch, now);

export function activeMs(watch, now) {
  const pausedMs = watch.pauses.reduce((sum, { from, to = from }) => sum + to - from, 0);
  return ranUntil(watch, now) - watch.startedAt - pausedMs;
}

export const wasRunningAt = (watch, time) =>
  time >= watch.startedAt && !watch.pauses.some(({ from, to = Infinity }) => time > from && time < to);
