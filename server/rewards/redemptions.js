// Holds points and stock for a redemption, and gives them back if it is rejected.
// Locks are always taken in one order: the owner's standing, then the reward.
import { randomUUID } from 'node:crypto';
import { NEXT_STATUSES, obstacleTo } from '#rules/rewards';
import { found, refusal } from '../errors.js';
import { balanceOf, lockStanding } from '../ledger/standings.js';
import { changeStock, lockReward } from './catalogue.js';
import { presentRedemption } from './lists.js';

const changeSpent = (db, userId, change) =>
  db
    .updateTable('standings')
    .set((eb) => ({ pointsSpent: eb('pointsSpent', '+', change) }))
    .where('userId', '=', userId)
    .execute();

// A deactivation may have got in between the sign-in check and this write's turn.
async function requireStillActive({ db, me }) {
  const { active } = await db.selectFrom('users').select('active').where('id', '=', me.id).executeTakeFirst();
  if (!active) throw refusal('signed_out');
}

export async function redeem(context) {
  const { db, me, now, body, standing } = context;
  await requireStillActive(context);
  const reward = await lockReward(context, body.rewardId);
  if (!reward?.active) throw refusal('not_found', "This reward isn't on offer any more.");
  if ((body.cost ?? reward.cost) !== reward.cost) {
    throw refusal('edit_conflict', 'The cost of this reward has changed. Check it and try again.');
  }
  const obstacle = obstacleTo(reward, balanceOf(standing));
  if (obstacle) throw refusal(obstacle);

  const row = {
    id: randomUUID(),
    orgId: me.orgId,
    userId: me.id,
    rewardId: reward.id,
    rewardTitle: reward.title,
    cost: reward.cost,
    tookStock: Number(reward.stock !== null),
    status: 'pending',
    createdAt: now,
  };
  await db.insertInto('redemptions').values(row).execute();
  await changeSpent(db, me.id, reward.cost);
  if (row.tookStock) await changeStock(db, reward.id, -1);
  return presentRedemption(row);
}

async function moveTo(db, row, status) {
  await db.updateTable('redemptions').set({ status }).where('id', '=', row.id).execute();
  if (status !== 'rejected') return;
  await changeSpent(db, row.userId, -row.cost);
  if (row.tookStock) await changeStock(db, row.rewardId, 1);
}

const inOrganisation = ({ db, me }) => db.selectFrom('redemptions').selectAll().where('orgId', '=', me.orgId);

export async function decideRedemption(context) {
  const { db, params, body } = context;
  const read = () => inOrganisation(context).where('id', '=', params.id).executeTakeFirst();
  await lockStanding(db, found(await read()).userId);
  // Read again, because another admin may have decided while this one waited for the lock.
  const row = await read();

  if (row.status !== body.status) {
    if (!NEXT_STATUSES[row.status].includes(body.status)) {
      throw refusal('locked', `This redemption is already ${row.status}.`);
    }
    await moveTo(db, row, body.status);
  }
  return presentRedemption({ ...row, status: body.status });
}

export async function rejectPendingRedemptions(context, userId) {
  await lockStanding(context.db, userId);
  const pending = await inOrganisation(context)
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .orderBy('rewardId')
    .execute();
  for (const row of pending) await moveTo(context.db, row, 'rejected');
}
