// Keeps a test on the real clock from starting on one day and ending on the next.
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '#rules/days';
import { dayIn, endOfDayIn } from '../time.js';

export const MIDNIGHT_MARGIN_MS = 3 * MINUTE_MS;

export async function waitOutMidnight(zone) {
  const midnight = endOfDayIn(zone, dayIn(zone, Date.now()));
  if (midnight - Date.now() > MIDNIGHT_MARGIN_MS) return;
  while (Date.now() < midnight) await sleep(1000);
}
