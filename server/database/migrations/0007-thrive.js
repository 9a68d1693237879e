// One-to-one sessions, and each person's private notes on them.
import { belongsTo, key, required } from '../columns.js';

export async function up(db) {
  const indexBy = (person) =>
    db.schema
      .createIndex(`thriveSessions_by_${person}`)
      .on('thriveSessions')
      .columns([`${person}Id`, 'scheduledAt']);

  const statements = [
    db.schema
      .createTable('thriveSessions')
      .addColumn('id', 'text', key)
      .addColumn('managerId', 'text', belongsTo('users'))
      .addColumn('employeeId', 'text', belongsTo('users'))
      .addColumn('scheduledAt', 'bigint', required)
      .addColumn('status', 'text', required)
      .addColumn('agenda', 'text', required)
      .addColumn('sharedNotes', 'text', required)
      .addColumn('actions', 'text', required),
    indexBy('manager'),
    indexBy('employee'),

    // Apart from the session, so that no query for it can bring the other person's along.
    db.schema
      .createTable('thriveNotes')
      .addColumn('sessionId', 'text', belongsTo('thriveSessions'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('text', 'text', required)
      .addPrimaryKeyConstraint('thriveNotes_key', ['sessionId', 'userId']),
  ];
  for (const statement of statements) await statement.execute();
}
