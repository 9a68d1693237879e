// The signed-in person as they see themselves.
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { currentStreak } from '#rules/streak';
import { levelOf } from '#rules/xp';
import { prepared } from '../database/prepared.js';
import { role } from '../http/shapes.js';
import { balanceOf, findStanding } from '../ledger/standings.js';
import { dayIn, instantOrNull } from '../time.js';

export const units = z.enum(['km', 'mi']);

// The part of a profile that saving an activity can change.
export const score = z.object({
  xp: z.int(),
  level: z.int(),
  points: z.int(),
  streak: z.int(),
  longestStreak: z.int(),
  bodyMinutes: z.int(),
  mindMinutes: z.int(),
  spiritEntries: z.int(),
  activities: z.int(),
});

export const profile = score.extend({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  email: z.string(),
  displayName: z.string(),
  role,
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  managerId: z.string().nullable(),
  timezone: z.string(),
  units,
  favouriteTypeIds: z.array(z.string()),
  healthSync: z.boolean(),
  lastHealthSync: z.string().nullable(),
  pointsPerXp: z.int(),
  demo: z.boolean(),
  createdAt: z.string(),
});

export const scoreOf = ({ me, now }, standing) => ({
  xp: standing.xp,
  level: levelOf(standing.xp),
  points: Math.max(0, balanceOf(standing)),
  streak: currentStreak(standing, dayIn(me.timezone, now)),
  longestStreak: standing.longestStreak,
  bodyMinutes: standing.bodyMinutes,
  mindMinutes: standing.mindMinutes,
  spiritEntries: standing.spiritEntries,
  activities: standing.activities,
});

const selectDetails = prepared((db, { id }) =>
  db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .select([
      'email',
      'displayName',
      'managerId',
      'units',
      'favouriteTypeIds',
      'healthSync',
      'lastHealthSync',
    ])
    .select(['users.createdAt', 'organisations.name as orgName', 'teams.name as teamName'])
    .where('users.id', '=', id),
);

// Field by field, because spreading whole rows together costs more than the query.
export async function readProfile(context) {
  const { db, me, server } = context;
  const details = await selectDetails.first(db, me);
  const standing = context.standing ?? (await findStanding(db, me.id));
  return Object.assign(scoreOf(context, standing), {
    id: me.id,
    orgId: me.orgId,
    orgName: details.orgName,
    email: details.email,
    displayName: details.displayName,
    role: me.role,
    teamId: me.teamId,
    teamName: details.teamName,
    managerId: details.managerId,
    timezone: me.timezone,
    units: details.units,
    favouriteTypeIds: JSON.parse(details.favouriteTypeIds),
    healthSync: Boolean(details.healthSync),
    lastHealthSync: instantOrNull(details.lastHealthSync),
    pointsPerXp: me.pointsPerXp,
    demo: server.settings.demo,
    createdAt: instantAt(details.createdAt),
  });
}
