// Schedules and edits Thrive sessions. Each gives only the id, so that no text enters a receipt.
import { randomUUID } from 'node:crypto';
import { dayOf } from '#rules/days';
import { changedList, scheduleProblems, THRIVE_LIMITS, wouldOverwrite } from '#rules/thrive';
import { locking } from '../database/dialect.js';
import { takeInserted } from '../database/prepared.js';
import { found, refusal, refuseProblems } from '../errors.js';
import { dayIn } from '../time.js';
import { directReportsOf, heldBy, readSession } from './reading.js';

function checkedTime({ me, now }, scheduledAt) {
  refuseProblems(scheduleProblems(dayOf(scheduledAt), dayIn(me.timezone, now)));
  return Date.parse(scheduledAt);
}

function storedList(field, items, change) {
  const changed = changedList(items, change);
  if (changed.length > THRIVE_LIMITS.items) {
    refuseProblems({ [field]: `This list can have ${THRIVE_LIMITS.items} items at most.` });
  }
  return JSON.stringify(changed);
}

function checkedNote(edit, saved) {
  if (wouldOverwrite(edit, saved))
    throw refusal('edit_conflict', 'These notes changed while you were writing.');
  return edit.text;
}

export async function scheduleSession(context) {
  const { db, me, body } = context;
  if (!(await directReportsOf(context).where('id', '=', body.employeeId).executeTakeFirst())) {
    refuseProblems({ employeeId: 'Choose one of your direct reports.' });
  }
  const id = randomUUID();
  await db
    .insertInto('thriveSessions')
    .values({
      id,
      managerId: me.id,
      employeeId: body.employeeId,
      scheduledAt: checkedTime(context, body.scheduledAt),
      status: 'scheduled',
      agenda: storedList('agenda', [], { add: body.agenda }),
      sharedNotes: '',
      actions: '[]',
    })
    .execute();
  return id;
}

const storePrivateNotes = ({ db, me }, sessionId, text) =>
  db
    .insertInto('thriveNotes')
    .values({ sessionId, userId: me.id, text })
    .onConflict((conflict) => conflict.columns(['sessionId', 'userId']).doUpdateSet(takeInserted(['text'])))
    .execute();

export async function editSession(context) {
  const { db, me, params, body } = context;
  const own = db.selectFrom('thriveSessions').select('id').where('id', '=', params.id).where(heldBy(me.id));
  const { id } = found(await locking(db, own).executeTakeFirst());
  const current = await readSession(context, id);
  if ((body.scheduledAt || body.status || body.actions) && current.managerId !== me.id) {
    throw refusal('forbidden', `Only ${current.managerName} can change the time, the status or the actions.`);
  }

  if (body.privateNotes) {
    await storePrivateNotes(context, id, checkedNote(body.privateNotes, current.privateNotes[me.id]));
  }
  // Kysely leaves out the columns that are undefined.
  await db
    .updateTable('thriveSessions')
    .set({
      status: body.status ?? current.status,
      scheduledAt: body.scheduledAt && checkedTime(context, body.scheduledAt),
      agenda: body.agenda && storedList('agenda', current.agenda, body.agenda),
      actions: body.actions && storedList('actions', current.actions, body.actions),
      sharedNotes: body.sharedNotes && checkedNote(body.sharedNotes, current.sharedNotes),
    })
    .where('id', '=', id)
    .execute();
  return id;
}
