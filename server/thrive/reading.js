// Reads Thrive sessions, always as one of the two people in them.
import { sql } from 'kysely';
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { prepared } from '../database/prepared.js';
import { found } from '../errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { id } from '../http/shapes.js';
import { pageByName } from '../people/lists.js';
import { dayIn, startOfDayIn } from '../time.js';

const cursorKey = z.tuple([z.int(), id]);

export const heldBy = (userId) => (eb) =>
  eb.or([eb('thriveSessions.managerId', '=', userId), eb('thriveSessions.employeeId', '=', userId)]);

const sessionsOf = (db, userId) =>
  db
    .selectFrom('thriveSessions')
    .innerJoin('users as managers', 'managers.id', 'thriveSessions.managerId')
    .innerJoin('users as employees', 'employees.id', 'thriveSessions.employeeId')
    .select(['thriveSessions.id', 'thriveSessions.managerId', 'employeeId', 'scheduledAt', 'status'])
    .select(['managers.displayName as managerName', 'employees.displayName as employeeName'])
    .where(heldBy(userId));

const selectSession = prepared((db, { userId, sessionId }) =>
  sessionsOf(db, userId)
    .leftJoin('thriveNotes', (join) =>
      join.onRef('thriveNotes.sessionId', '=', 'thriveSessions.id').on('thriveNotes.userId', '=', userId),
    )
    .select(['agenda', 'sharedNotes', 'actions', 'thriveNotes.text as ownNotes'])
    .where('thriveSessions.id', '=', sessionId),
);

const presentSummary = (row) => ({ ...row, scheduledAt: instantAt(row.scheduledAt) });

export async function readSession({ db, me }, sessionId) {
  const row = found(await selectSession.first(db, { userId: me.id, sessionId }));
  return {
    ...presentSummary(row),
    agenda: JSON.parse(row.agenda),
    actions: JSON.parse(row.actions),
    privateNotes: { [me.id]: row.ownNotes ?? '' },
  };
}

// A session stays upcoming all through its day, since it may start late.
const isUpcoming = (dayStart) => sql`("status" = 'scheduled' and "scheduledAt" >= ${dayStart})`;

const listOf = (direction, belongs) =>
  prepared((db, { userId, dayStart, scheduledAt, lastId, limit }) =>
    sessionsOf(db, userId)
      .where(belongs(dayStart))
      .where(
        sql`("scheduledAt", "thriveSessions"."id")`,
        direction === 'asc' ? '>' : '<',
        sql`(${scheduledAt}, ${lastId})`,
      )
      .orderBy('scheduledAt', direction)
      .orderBy('thriveSessions.id', direction)
      .limit(limit),
  );

const LISTS = {
  upcoming: { select: listOf('asc', isUpcoming), start: [0, ''] },
  past: {
    select: listOf('desc', (dayStart) => sql`not ${isUpcoming(dayStart)}`),
    start: [Number.MAX_SAFE_INTEGER, ''],
  },
};

export async function listSessions({ db, me, now, query: { filter, cursor, limit } }) {
  const { select, start } = LISTS[filter];
  const [scheduledAt, lastId] = readCursor(cursor, cursorKey) ?? start;
  const dayStart = startOfDayIn(me.timezone, dayIn(me.timezone, now));
  const rows = await select(db, { userId: me.id, dayStart, scheduledAt, lastId, limit: limit + 1 });
  return toPage(rows, limit, { keyOf: (row) => [row.scheduledAt, row.id], present: presentSummary });
}

export const directReportsOf = ({ db, me }) =>
  db.selectFrom('users').select(['id', 'displayName']).where('managerId', '=', me.id).where('active', '=', 1);

export const listDirectReports = (context) => pageByName(directReportsOf(context), 'users', context.query);
