// An activity as it travels over HTTP.
import { z } from 'zod';
import { activityType } from '#rules/catalogue';
import { instantAt } from '#rules/days';
import { minutesOf } from '#rules/xp';
import { pillar } from '../http/shapes.js';

export const typeId = z.string().refine(activityType, 'must be an id from /activity-types');

export const activity = z.object({
  id: z.string(),
  userId: z.string(),
  typeId: z.string(),
  pillar,
  source: z.enum(['manual', 'gps', 'health', 'app']),
  day: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  durationSec: z.int(),
  minutes: z.int().describe('Whole active minutes, less sharedMinutes'),
  distanceM: z.int().nullable(),
  buddy: z.boolean(),
  xp: z.int(),
  points: z.int().describe('What its XP is worth alone; remainders carry in the balance'),
  cappedMinutes: z.int().describe("Minutes that earned no XP because of the day's cap"),
  sharedMinutes: z.int().describe('Minutes that another recording of the same time was paid for'),
  externalId: z.string().nullable(),
  origin: z.string().nullable(),
  hasRoute: z.boolean(),
});

// The stored columns that `presentActivity` reads.
export const SHOWN_COLUMNS = [
  ...Object.keys(activity.shape).filter((name) => name !== 'minutes'),
  'offsetMinutes',
];

export const presentActivity = (row) => ({
  id: row.id,
  userId: row.userId,
  typeId: row.typeId,
  pillar: row.pillar,
  source: row.source,
  day: row.day,
  startedAt: instantAt(row.startedAt, row.offsetMinutes),
  endedAt: row.endedAt && instantAt(row.endedAt, row.offsetMinutes),
  durationSec: row.durationSec,
  minutes: minutesOf(row),
  distanceM: row.distanceM,
  buddy: Boolean(row.buddy),
  xp: row.xp,
  points: row.points,
  cappedMinutes: row.cappedMinutes,
  sharedMinutes: row.sharedMinutes,
  externalId: row.externalId,
  origin: row.origin,
  hasRoute: Boolean(row.hasRoute),
});
