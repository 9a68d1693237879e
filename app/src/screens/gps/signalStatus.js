// What a recording is doing, as a pill's label and tone. Only the fixes themselves show a lost signal.
import { isPaused, lastChange } from '@wellbeing/rules/stopwatch';
import { isAccurate } from '@wellbeing/rules/track';

const FIX_GOES_STALE_MS = 20_000;

export default function signalStatus(watch, lastFix, now) {
  if (isPaused(watch)) return { label: 'Paused', tone: 'brand' };
  if (!lastFix) return { label: 'Finding GPS…', tone: 'warning' };
  if (now - Math.max(lastFix.t, lastChange(watch)) > FIX_GOES_STALE_MS) {
    return { label: 'No GPS signal', tone: 'danger' };
  }
  if (!isAccurate(lastFix)) return { label: 'Weak GPS signal', tone: 'warning' };
  return { label: 'Recording', tone: 'success' };
}
