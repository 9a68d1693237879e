// Activities, and the totals kept from them for each person: by day, by month and over all time.
import { belongsTo, required, zero } from '../columns.js';
import { clustered } from '../dialect.js';

const TOTALS = [
  'xp',
  'bodyMinutes',
  'mindMinutes',
  'spiritEntries',
  'answers',
  'activities',
  'bodyActivities',
];
const withTotals = (table) => TOTALS.reduce((built, name) => built.addColumn(name, 'integer', zero), table);

export async function up(db) {
  const table = (name) =>
    clustered(db, db.schema.createTable(name)).addColumn('userId', 'text', belongsTo('users'));
  const index = (name, columns) =>
    db.schema
      .createIndex(name)
      .on('activities')
      .columns(['userId', ...columns]);

  const statements = [
    table('activities')
      .addColumn('day', 'text', required)
      .addColumn('startedAt', 'bigint', required)
      .addColumn('id', 'text', required)
      .addColumn('offsetMinutes', 'integer', required)
      .addColumn('endedAt', 'bigint')
      .addColumn('typeId', 'text', required)
      .addColumn('pillar', 'text', required)
      .addColumn('source', 'text', required)
      .addColumn('durationSec', 'integer', required)
      .addColumn('distanceM', 'integer')
      .addColumn('buddy', 'integer', zero)
      .addColumn('hasRoute', 'integer', zero)
      .addColumn('xp', 'integer', zero)
      .addColumn('points', 'integer', zero)
      .addColumn('cappedMinutes', 'integer', zero)
      .addColumn('sharedMinutes', 'integer', zero)
      .addColumn('externalId', 'text')
      .addColumn('origin', 'text')
      .addColumn('skipped', 'text')
      .addColumn('skippedFor', 'text')
      .addColumn('forced', 'integer', zero)
      .addColumn('typeChosen', 'integer', zero)
      .addColumn('twinAsked', 'integer', zero)
      .addColumn('receivedAt', 'bigint', required)
      .addColumn('arrival', 'integer', required)
      .addColumn('deletedAt', 'bigint')
      .addPrimaryKeyConstraint('activities_key', ['userId', 'day', 'startedAt', 'id']),
    index('activities_by_id', ['id']).unique(),
    index('activities_by_end', ['endedAt']).where('endedAt', 'is not', null),
    index('activities_by_external_id', ['externalId']).unique().where('externalId', 'is not', null),

    // A row outlives its activities, because the day keeps its first `pointsPerXp`.
    withTotals(table('days').addColumn('day', 'text', required))
      .addColumn('pointsPerXp', 'integer', required)
      .addPrimaryKeyConstraint('days_key', ['userId', 'day']),

    withTotals(
      table('months').addColumn('orgId', 'text', required).addColumn('month', 'text', required),
    ).addPrimaryKeyConstraint('months_key', ['orgId', 'month', 'userId']),

    withTotals(table('standings'))
      .addColumn('xpByRate', 'text', (column) => column.notNull().defaultTo('{}'))
      .addColumn('pointsEarned', 'integer', zero)
      .addColumn('pointsSpent', 'integer', zero)
      .addColumn('taskAnswers', 'integer', zero)
      .addColumn('lastActiveDay', 'text')
      .addColumn('lastRun', 'integer', zero)
      .addColumn('longestStreak', 'integer', zero)
      .addColumn('arrivals', 'integer', zero)
      .addPrimaryKeyConstraint('standings_key', ['userId']),
  ];
  for (const statement of statements) await statement.execute();
}
