// A breathing or focus session: a stopwatch that runs for a chosen number of minutes.
import { localInstant, MINUTE_MS } from '@wellbeing/rules/days';
import { activeMs, pauseWatch, resumeWatch, startWatch } from '@wellbeing/rules/stopwatch';
import { randomUUID } from 'expo-crypto';
import { saveActivity } from '../../services/activities';

export function startCountdown(typeId, minutes) {
  const now = new Date();
  return {
    id: randomUUID(),
    typeId,
    minutes,
    startedAt: localInstant(now),
    watch: startWatch(now.getTime()),
  };
}

export const pauseCountdown = (session) => ({ ...session, watch: pauseWatch(session.watch, Date.now()) });

export const resumeCountdown = (session) => ({ ...session, watch: resumeWatch(session.watch, Date.now()) });

// A phone that is unlocked long after the end still gets the chosen minutes and no more.
export const elapsedMs = ({ watch, minutes }, now) => Math.min(activeMs(watch, now), minutes * MINUTE_MS);

export const secondsLeft = (session, now) =>
  Math.ceil((session.minutes * MINUTE_MS - elapsedMs(session, now)) / 1000);

export function saveCountdown(session) {
  const { id, typeId, startedAt } = session;
  const durationSec = Math.floor(elapsedMs(session, Date.now()) / 1000);
  return saveActivity({ id, typeId, startedAt, durationSec, source: 'app' });
}
