// Challenges, who takes part in them, their tasks, and the answers and photos given.
import { belongsTo, key, required, zero } from '../columns.js';
import { bytesType, clustered } from '../dialect.js';

const withZeros = (table, names) =>
  names.reduce((built, name) => built.addColumn(name, 'integer', zero), table);

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);

  const statements = [
    // `opensAt` and `finalAt` are instants in the organisation's time zone. `revision` counts edits.
    withZeros(table('challenges'), ['bodyMin', 'mindMin', 'spiritCount', 'taskCount', 'revision'])
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('scope', 'text', required)
      .addColumn('teamId', 'text')
      .addColumn('title', 'text', required)
      .addColumn('description', 'text', required)
      .addColumn('startsAt', 'text', required)
      .addColumn('endsAt', 'text', required)
      .addColumn('opensAt', 'bigint', required)
      .addColumn('finalAt', 'bigint', required)
      .addColumn('status', 'text', required)
      .addColumn('createdBy', 'text', belongsTo('users'))
      .addColumn('createdAt', 'bigint', required),
    index('challenges_by_end', 'challenges', ['orgId', 'endsAt', 'id']),
    index('challenges_by_status', 'challenges', ['orgId', 'status', 'finalAt']),

    // A row outlives leaving (`joined` 0), because rejoining restores the first join.
    // The `final` columns are written once, when the results are stored.
    withZeros(
      clustered(db, table('participations'))
        .addColumn('userId', 'text', belongsTo('users'))
        .addColumn('challengeId', 'text', belongsTo('challenges')),
      ['joined', 'private', 'body', 'mind', 'spirit', 'tasks', 'activeDays', 'progress', 'finishSeen'],
    )
      .addColumn('joinedAt', 'bigint', required)
      .addColumn('joinedDay', 'text', required)
      .addColumn('arrivalsAtJoin', 'integer', required)
      .addColumn('teamAtJoin', 'text')
      .addColumn('countedRevision', 'integer', required)
      .addColumn('final', 'integer', zero)
      .addColumn('finalOnBoard', 'integer', zero)
      .addColumn('finalTeamId', 'text')
      .addColumn('finalTeamName', 'text')
      .addPrimaryKeyConstraint('participations_key', ['userId', 'challengeId']),
    index('participations_by_challenge', 'participations', ['challengeId', 'userId']),

    table('tasks')
      .addColumn('id', 'text', key)
      .addColumn('challengeId', 'text', belongsTo('challenges'))
      .addColumn('position', 'integer', required)
      .addColumn('prompt', 'text', required)
      .addColumn('answerKind', 'text', required),
    index('tasks_by_challenge', 'tasks', ['challengeId', 'position']),

    // The bytes come last, so that SQLite reads the other columns without walking through them.
    table('photos')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('bytes', bytesType(db), required),
    index('photos_by_user', 'photos', ['userId', 'createdAt', 'id']),

    table('taskResponses')
      .addColumn('id', 'text', required)
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('taskId', 'text', belongsTo('tasks'))
      .addColumn('text', 'text')
      .addColumn('photoId', 'text')
      .addColumn('day', 'text', required)
      .addColumn('doneAt', 'bigint', required)
      .addPrimaryKeyConstraint('taskResponses_key', ['userId', 'taskId']),
    index('taskResponses_by_task', 'taskResponses', ['taskId', 'doneAt', 'id']),
    index('taskResponses_by_photo', 'taskResponses', ['photoId']).where('photoId', 'is not', null),
  ];
  for (const statement of statements) await statement.execute();
}
