// Reads one workout of a batch into an activity's columns, or says why it is invalid.
import { z } from 'zod';
import { activityType } from '#rules/catalogue';
import { DAY_MS, MINUTE_MS } from '#rules/days';
import { LIMITS, SESSION_MINUTES } from '#rules/limits';
import { instant, name, text, timeZone } from '../http/shapes.js';
import { ofType, startingAt } from '../ledger/activityRows.js';
import { instantIn } from '../time.js';

export const REASONS = ['malformed', 'too-short', 'too-long', 'too-old', 'unfinished'];

const EXTERNAL_ID_CHARACTERS = 200;

const isWorkoutType = (id) => activityType(id).pillar === 'body' || id in SESSION_MINUTES;

// Mind XP has no daily cap, so a watch that was left running is paid for the longest session at most.
const mostSecondsOf = (id) => (id in SESSION_MINUTES ? SESSION_MINUTES.focus.max * 60 : Infinity);

// A detail that makes no sense is dropped, because the workout itself still happened.
export const workout = z.object({
  externalId: text(EXTERNAL_ID_CHARACTERS).min(1),
  typeId: z
    .string()
    .overwrite((id) => (activityType(id) ? id : 'other-workout'))
    .refine(isWorkoutType),
  startedAt: instant,
  endedAt: instant,
  durationSec: z.number().describe('Active seconds, less pauses'),
  distanceM: z.number().min(0).max(LIMITS.distanceMetres).overwrite(Math.round).nullish().catch(null),
  origin: name.nullish().catch(null).describe('The app that recorded it'),
  timeZone: timeZone.nullish().catch(null).describe("Decides its day, in place of startedAt's offset"),
});

function reasonAgainst({ startedAt, endedAt, durationSec }, now) {
  if (endedAt > now + LIMITS.clockAheadMinutes * MINUTE_MS) return 'unfinished';
  if (startedAt < now - LIMITS.timedDaysBack * DAY_MS) return 'too-old';
  if (endedAt - startedAt > LIMITS.recordingSpanDays * DAY_MS) return 'too-long';
  return durationSec < 60 ? 'too-short' : undefined;
}

// Gives `{ externalId }` with either `columns` or the `reason` why there are none.
export function readWorkout(sent, now) {
  const externalId = typeof sent?.externalId === 'string' ? sent.externalId : null;
  const { data } = workout.safeParse(sent);
  if (!data) return { externalId, reason: 'malformed' };

  const [startedAt, endedAt] = [Date.parse(data.startedAt), Date.parse(data.endedAt)];
  const spanSec = Math.round((endedAt - startedAt) / 1000);
  const durationSec = Math.min(Math.floor(data.durationSec), spanSec, mostSecondsOf(data.typeId));
  const reason = reasonAgainst({ startedAt, endedAt, durationSec }, now);
  if (reason) return { externalId, reason };

  const columns = {
    externalId: data.externalId,
    ...ofType(data.typeId),
    ...startingAt(data.timeZone ? instantIn(data.timeZone, startedAt) : data.startedAt),
    endedAt,
    durationSec,
    distanceM: data.distanceM ?? null,
    origin: data.origin ?? null,
  };
  return { externalId, columns };
}
