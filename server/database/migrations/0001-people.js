// Organisations, teams, people and their sign-ins.
import { belongsTo, key, mayBelongTo, required, zero } from '../columns.js';
import { clustered } from '../dialect.js';

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);
  // A row may refer to a later one of its own table, as when a backup is restored.
  const checkedAtCommit = (link) => link.deferrable().initiallyDeferred();

  const statements = [
    table('organisations')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('timezone', 'text', required)
      .addColumn('pointsPerXp', 'integer', required)
      .addColumn('demo', 'integer', zero)
      .addColumn('createdAt', 'bigint', required),

    table('teams')
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('name', 'text', required)
      .addColumn('nameKey', 'text', required)
      .addUniqueConstraint('teams_name', ['orgId', 'nameKey']),

    table('users')
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('nameKey', 'text', required)
      .addColumn('role', 'text', required)
      .addColumn('teamId', 'text', mayBelongTo('teams'))
      .addColumn('managerId', 'text')
      .addForeignKeyConstraint('users_manager', ['managerId'], 'users', ['id'], checkedAtCommit)
      .addColumn('active', 'integer', (column) => column.notNull().defaultTo(1))
      .addColumn('timezone', 'text')
      .addColumn('units', 'text', (column) => column.notNull().defaultTo('km'))
      .addColumn('favouriteTypeIds', 'text', (column) => column.notNull().defaultTo('[]'))
      .addColumn('healthSync', 'integer', zero)
      .addColumn('lastHealthSync', 'bigint')
      .addColumn('invitedAt', 'bigint')
      .addColumn('signedInAt', 'bigint')
      .addColumn('createdAt', 'bigint', required),
    index('users_by_name', 'users', ['orgId', 'nameKey', 'id']),
    index('users_by_team', 'users', ['teamId']),
    index('users_by_manager', 'users', ['managerId']),

    // The team that a person was in from `movedAt` on. Their first row is from when they were added.
    clustered(db, table('teamMoves'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('movedAt', 'bigint', required)
      .addColumn('teamId', 'text')
      .addPrimaryKeyConstraint('teamMoves_key', ['userId', 'movedAt']),
    index('teamMoves_by_team', 'teamMoves', ['teamId']),

    // The id is the token's hash. `codeHash` is null once the emailed code has confirmed the token.
    clustered(db, table('sessions'))
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('parentId', 'text')
      .addForeignKeyConstraint('sessions_parent', ['parentId'], 'sessions', ['id'], (link) =>
        checkedAtCommit(link).onDelete('cascade'),
      )
      .addColumn('codeHash', 'text')
      .addColumn('wrongCodes', 'integer', zero)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('expiresAt', 'bigint', required),
    index('sessions_by_user', 'sessions', ['userId']),
    index('sessions_by_parent', 'sessions', ['parentId']),

    table('tickets')
      .addColumn('id', 'text', key)
      .addColumn('sessionId', 'text', (column) => belongsTo('sessions')(column).onDelete('cascade'))
      .addColumn('purpose', 'text', required)
      .addColumn('expiresAt', 'bigint', required),
    index('tickets_by_session', 'tickets', ['sessionId']),

    table('signInCounters')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('name', 'text', required)
      .addColumn('count', 'integer', required)
      .addColumn('resetsAt', 'bigint', required)
      .addPrimaryKeyConstraint('signInCounters_key', ['userId', 'name']),

    table('receipts')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('key', 'text', required)
      .addColumn('fingerprint', 'text', required)
      .addColumn('result', 'text', required)
      .addPrimaryKeyConstraint('receipts_key', ['userId', 'key']),
  ];
  for (const statement of statements) await statement.execute();
}
