// The routes of recorded activities.
import { belongsTo, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('tracks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('activityId', 'text', required)
    // Ahead of the long columns, which SQLite would otherwise read through to reach it.
    .addColumn('outline', 'text', required)
    .addColumn('encodedPolyline', 'text', required)
    .addColumn('pauses', 'text', required)
    .addColumn('points', 'text', required)
    .addPrimaryKeyConstraint('tracks_key', ['userId', 'activityId'])
    .execute();
}
