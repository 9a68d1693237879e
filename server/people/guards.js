// What every change to an organisation's staff must do, whether it comes from a form or a file.
import { storeDueResults } from '../challenges/results.js';
import { locking } from '../database/dialect.js';
import { refusal } from '../errors.js';

// Makes changes take turns, so that two admins can't each remove the other, or close a loop of managers.
// Challenge results that have become final are stored first, out of the change's reach.
export async function lockStaff(context) {
  const { db, me } = context;
  await locking(db, db.selectFrom('organisations').select('id').where('id', '=', me.orgId)).execute();
  await storeDueResults(context);
}

export const announceChange = ({ me, publish }) => publish({ type: 'people.changed', orgId: me.orgId });

// Call it after the change, which the refusal then undoes.
export async function requireAnAdmin({ db, me }) {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', me.orgId)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw refusal('last_admin', 'This is the only admin. Make someone else an admin first.');
}
