// Rewards and their redemptions, company goals, the badges that have been shown, and push tokens.
import { belongsTo, key, required } from '../columns.js';
import { clustered } from '../dialect.js';

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(columns);
  const badgeIds = (name) =>
    db.schema.alterTable('standings').addColumn(name, 'text', (column) => column.notNull().defaultTo('[]'));

  const statements = [
    // `stock` is what is left to redeem, or null for no limit.
    table('rewards')
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('title', 'text', required)
      .addColumn('cost', 'integer', required)
      .addColumn('stock', 'integer')
      .addColumn('active', 'integer', required),
    index('rewards_by_cost', 'rewards', ['orgId', 'cost', 'id']),

    // The title and cost are copied, so that editing a reward never changes what someone asked for.
    table('redemptions')
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('rewardId', 'text', belongsTo('rewards'))
      .addColumn('rewardTitle', 'text', required)
      .addColumn('cost', 'integer', required)
      .addColumn('tookStock', 'integer', required)
      .addColumn('status', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    index('redemptions_by_user', 'redemptions', ['userId', 'createdAt', 'id']),
    index('redemptions_by_status', 'redemptions', ['orgId', 'status', 'createdAt', 'id']),

    clustered(db, table('goals'))
      .addColumn('id', 'text', required)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('month', 'text', required)
      .addColumn('metric', 'text', required)
      .addColumn('target', 'integer', required)
      .addPrimaryKeyConstraint('goals_key', ['orgId', 'month']),

    badgeIds('badgesCelebrated'),
    badgeIds('badgesSeen'),

    // A token goes when the sign-in that registered it ends.
    table('pushTokens')
      .addColumn('sessionId', 'text', (column) => key(belongsTo('sessions')(column).onDelete('cascade')))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('token', 'text', (column) => column.notNull().unique())
      .addColumn('platform', 'text', required),
  ];
  for (const statement of statements) await statement.execute();
}
