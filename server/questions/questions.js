// An organisation's one question a day.
import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { addDays, daysBetween } from '#rules/days';
import { questionProblems } from '#rules/questions';
import { prepared } from '../database/prepared.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { dayIn } from '../time.js';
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
    return { ...(row ? fromRow(row) : builtIn), builtIn: !row || row.id === builtIn.id };
  });
}

// Gives nothing when the day already has a stored question.
export const storeQuestion = (db, { id, orgId, date, text, kind, options }) =>
  db
    .insertInto('questions')
    .values({ id, orgId, date, text, kind, options: JSON.stringify(options) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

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
  if (await db.selectFrom('answers').select('id').where('questionId', '=', id).limit(1).executeTakeFirst())
    throw answeredAlready();
  await db.deleteFrom('questions').where('id', '=', id).execute();
}

// A new id, so that an answer still queued for the old wording can't land on the new.
export async function setQuestion(context) {
  const { db, me, now, body } = context;
  refuseProblems(questionProblems(body));
  if (body.date < dayIn(me.orgTimezone, now)) refuseProblems({ date: 'Choose today or a later date.' });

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
