// Journal entries. Each is also a Spirit activity with the same id.
import { daysBetween, HOUR_MS } from '#rules/days';
import { GRATITUDES, journalProblems } from '#rules/journal';
import { LIMITS } from '#rules/limits';
import { removeActivityRow, saveActivityRow, unchanged } from '../activities/log.js';
import { takeInserted } from '../database/prepared.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { findActivity, newActivityRow, ofType, startingAt } from '../ledger/activityRows.js';
import { dayIn, instantIn, startOfDayIn } from '../time.js';

export const entriesOf = ({ db, me }) =>
  db.selectFrom('journalEntries').selectAll().where('userId', '=', me.id);

export const findEntry = (context, id) => entriesOf(context).where('id', '=', id).executeTakeFirst();

// An entry for an earlier day has no time of its own, so it is placed at midday.
function startOn({ me, now }, date) {
  const daysAgo = daysBetween(date, dayIn(me.timezone, now));
  if (daysAgo < 0) refuseProblems({ date: 'That date is in the future.' });
  if (daysAgo > LIMITS.typedDaysBackAccepted) {
    refuseProblems({ date: `Choose a date in the last ${LIMITS.typedDaysBackAccepted} days.` });
  }
  return startingAt(
    instantIn(me.timezone, daysAgo === 0 ? now : startOfDayIn(me.timezone, date) + 12 * HOUR_MS),
  );
}

function saveActivityOf(context, { id, date }, row) {
  if (!row) {
    return saveActivityRow(
      context,
      newActivityRow(context, { id, source: 'app', ...ofType('journal'), ...startOn(context, date) }),
    );
  }
  if (row.typeId !== 'journal') throw refusal('already_exists', 'That id belongs to another activity.');
  if (row.deletedAt !== null) throw refusal('not_found', 'That journal entry has been deleted.');
  if (row.day === date) return unchanged(row);
  return saveActivityRow(context, { ...row, ...startOn(context, date) }, { byChoice: true });
}

function storeText({ db, me, now }, { id, date, gratitudes, reflection }) {
  const padded = JSON.stringify(Array.from({ length: GRATITUDES }, (_, index) => gratitudes[index] ?? ''));
  return db
    .insertInto('journalEntries')
    .values({ userId: me.id, id, date, gratitudes: padded, reflection, createdAt: now, updatedAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet(takeInserted(['date', 'gratitudes', 'reflection', 'updatedAt'])),
    )
    .execute();
}

export async function saveEntry(context) {
  const entry = context.body;
  refuseProblems(journalProblems(entry));
  const result = await saveActivityOf(context, entry, await findActivity(context, entry.id));
  await storeText(context, entry);
  return result;
}

export async function deleteEntry(context) {
  const { db, me, params } = context;
  const row = await findActivity(context, params.id);
  found(row?.typeId === 'journal');
  await db.deleteFrom('journalEntries').where('userId', '=', me.id).where('id', '=', row.id).execute();
  return removeActivityRow(context, row);
}

// For an entry that can't be deleted because its points are spent.
export async function eraseText(context) {
  const entry = found(await findEntry(context, context.params.id));
  await storeText(context, { ...entry, gratitudes: [], reflection: '' });
}
