// What the programme report needs: its final months, and when people left.
import { belongsTo, required } from '../columns.js';

export async function up(db) {
  await db.schema.alterTable('users').addColumn('deactivatedAt', 'bigint').execute();
  await db.schema
    .createTable('reportMonths')
    .addColumn('orgId', 'text', belongsTo('organisations'))
    .addColumn('month', 'text', required)
    .addColumn('teams', 'text', required)
    .addPrimaryKeyConstraint('reportMonths_key', ['orgId', 'month'])
    .execute();
}
