// Stored activities. Deleted and skipped rows are kept, but only counted ones earn anything.
import { activityType } from '#rules/catalogue';
import { dayOf, offsetOf } from '#rules/days';
import { prepared, preparedForRows, takeInserted } from '../database/prepared.js';

const BLANK = {
  userId: null,
  day: null,
  startedAt: null,
  id: null,
  offsetMinutes: 0,
  endedAt: null,
  typeId: null,
  pillar: null,
  source: null,
  durationSec: 0,
  distanceM: null,
  buddy: 0,
  hasRoute: 0,
  xp: 0,
  points: 0,
  cappedMinutes: 0,
  sharedMinutes: 0,
  externalId: null,
  origin: null,
  skipped: null,
  skippedFor: null,
  forced: 0,
  typeChosen: 0,
  twinAsked: 0,
  receivedAt: null,
  arrival: null,
  deletedAt: null,
};
const COLUMNS = Object.keys(BLANK);
const KEY = ['userId', 'id'];

// The columns that an instant such as 2027-01-31T08:30:00+01:00 is stored in.
export const startingAt = (instant) => ({
  day: dayOf(instant),
  startedAt: Date.parse(instant),
  offsetMinutes: offsetOf(instant),
});

export const ofType = (typeId) => ({ typeId, pillar: activityType(typeId).pillar });

// The ledger numbers a row's `arrival` when it first stores it.
export const newActivityRow = ({ me, now }, columns) => ({
  ...BLANK,
  userId: me.id,
  receivedAt: now,
  ...columns,
});

export const isCounted = (row) => row.deletedAt === null && row.skipped === null;

export const countedActivities = (db, userId) =>
  db
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .where('skipped', 'is', null);

const selectById = prepared((db, { userId, id }) =>
  db.selectFrom('activities').selectAll().where('userId', '=', userId).where('id', '=', id),
);

// Finds deleted and skipped rows too.
export const findActivity = ({ db, me }, id) => selectById.first(db, { userId: me.id, id });

const selectOnDay = prepared((db, { userId, day }) => countedActivities(db, userId).where('day', '=', day));

export const countedOnDays = ({ db, me }, days) =>
  days.length === 1
    ? selectOnDay(db, { userId: me.id, day: days[0] })
    : countedActivities(db, me.id).where('day', 'in', days).execute();

export const insertActivityRows = preparedForRows(COLUMNS, (db, rows) =>
  db.insertInto('activities').values(rows),
);

export const replaceActivityRows = preparedForRows(COLUMNS, (db, rows) =>
  db
    .insertInto('activities')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(KEY).doUpdateSet(takeInserted(COLUMNS.filter((column) => !KEY.includes(column)))),
    ),
);
