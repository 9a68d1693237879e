// A device clock that moves only when a test moves it. Timers stay real.
import { HOUR_MS } from '@wellbeing/rules/days';

const REAL = `cancelAnimationFrame clearImmediate clearInterval clearTimeout hrtime nextTick performance
  queueMicrotask requestAnimationFrame setImmediate setInterval setTimeout`.split(/\s+/);

// It starts in the past, so that moving it on never overtakes the server's.
export const stopClock = () => jest.useFakeTimers({ doNotFake: REAL, now: Date.now() - 6 * HOUR_MS });

export const passSeconds = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);
