// Journal entries, daily questions and their answers.
import { belongsTo, key, required } from '../columns.js';

export async function up(db) {
  const table = (name) => db.schema.createTable(name);

  const statements = [
    // An entry shares its id with the activity that it earned.
    table('journalEntries')
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('id', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('gratitudes', 'text', required)
      .addColumn('reflection', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addPrimaryKeyConstraint('journalEntries_key', ['userId', 'id']),
    db.schema
      .createIndex('journalEntries_by_date')
      .on('journalEntries')
      .columns(['userId', 'date', 'createdAt', 'id']),

    table('questions')
      .addColumn('id', 'text', key)
      .addColumn('orgId', 'text', belongsTo('organisations'))
      .addColumn('date', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('options', 'text', required)
      .addUniqueConstraint('questions_date', ['orgId', 'date']),

    // `score` is the scale answer as it stood when the question's day closed, and `teamId` the team then.
    table('answers')
      .addColumn('questionId', 'text', belongsTo('questions'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addColumn('id', 'text', required)
      .addColumn('teamId', 'text')
      .addColumn('value', 'text', required)
      .addColumn('comment', 'text')
      .addColumn('score', 'integer')
      .addColumn('answeredAt', 'bigint', required)
      .addPrimaryKeyConstraint('answers_key', ['questionId', 'userId']),
    db.schema.createIndex('answers_by_team').on('answers').columns(['teamId', 'questionId']),
  ];
  for (const statement of statements) await statement.execute();
}
