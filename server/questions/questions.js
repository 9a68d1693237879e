// An organisation's one question a day.
import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { addDays, daysBetween } from '#rules/days';
import { questionProblems } from '#rules/questions';
import { isPostgres, locking } from '../database/dialect.js';
import { prepared } from '../database/prepared.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { builtInQuestion } from './rotation.js';

// Deriving an id costs more than the rest of Home's question.
const builtIns = new LRUCache({ max: 1000, memoMethod: (key) => builtInQuestion(...key.split(' ')) });
const builtInOn = (orgId, date) => builtIns.memo(`${orgId} ${date}`);

const fromRow = (row) => ({ ...row, options: JSON.parse(row.options) });

const selectBetween = prepared((db, { orgId, from, to }) =>
  db
    .selectFrom('questions')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('date', '>=', from)
    .where('date', '<=', to),
);

export async function questionsBetween({ db, me: { orgId } }, from, to) {
  const rows = await selectBetween(db, { orgId, from, to });
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => {
    const builtIn = builtInOn(orgId, addDays(from, index));
    const row = rows.find(({ date }) => date === builtIn.date);
    return { builtIn: !row || row.id === builtIn.id, ...(row ? fromRow(row) : builtIn) };
  });
}

// Gives nothing when the day already has a stored question.
const storeQuestion = (db, { id, orgId, date, text, kind, options }) =>
  db
    .insertInto('questions')
    .values({ id, orgId, date, text, kind, options: JSON.stringify(options) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

const storedId = (db, id) => db.selectFrom('questions').select('id').where('id', '=', id);

// Keeps a question from being replaced until the write ends. Gives nothing if it just has been.
export async function holdQuestion(db, question) {
  if (question.builtIn) await storeQuestion(db, question);
  return storedId(db, question.id)
    .$if(isPostgres(db), (select) => select.forShare())
    .executeTakeFirst();
}

export const findStored = ({ db, me }, id) =>
  db
    .selectFrom('questions')
    .selectAll()
    .where('orgId', '=', me.orgId)
    .where('id', '=', id)
    .executeTakeFirst();

const answeredAlready = () =>
  refusal('locked', "People have answered that day's question, so it can't be changed.");

async function removeUnanswered(db, id) {
  await locking(db, storedId(db, id)).execute();
  if (await db.selectFrom('answers').select('id').where('questionId', '=', id).limit(1).executeTakeFirst())
    throw answeredAlready();
  await db.deleteFrom('questions').where('id', '=', id).execute();
}

// A new id, so that an answer still queued for the old wording can't land on the new.
export async function setQuestion(context) {
  const { db, me, body } = context;
  refuseProblems(questionProblems(body));

  const [current] = await selectBetween(db, { orgId: me.orgId, from: body.date, to: body.date });
  if (current) await removeUnanswered(db, current.id);
  const question = {
    ...body,
    id: randomUUID(),
    orgId: me.orgId,
    options: body.kind === 'choice' ? body.options : [],
  };
  if (!(await storeQuestion(db, question))) throw answeredAlready();
  return { ...question, builtIn: false };
}

export async function removeQuestion(context) {
  await removeUnanswered(context.db, found(await findStored(context, context.params.id)).id);
}
