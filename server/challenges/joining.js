// Joining and leaving a challenge.
import { hasEnded } from '#rules/challenges/schedule';
import { refusal } from '../errors.js';
import { mayJoin } from './access.js';
import { holdChallenge, readChallenge, visibleChallenge } from './rows.js';
import { phaseFor, todayOf } from './shapes.js';
import { participationChanged, recount } from './totals.js';

const updateOwn = ({ db, me }, challengeId, columns) =>
  db
    .updateTable('participations')
    .set(columns)
    .where('userId', '=', me.id)
    .where('challengeId', '=', challengeId)
    .execute();

export async function holdUnlessFinal(context, id) {
  const row = await holdChallenge(context, id);
  if (phaseFor(context, row) === 'final') {
    throw refusal('challenge_closed', 'The results of this challenge are final.');
  }
  return row;
}

function checkEntry(context, row) {
  const phase = phaseFor(context, row);
  if (phase === 'draft') throw refusal('challenge_closed', 'This challenge has not been published yet.');
  if (hasEnded(phase)) throw refusal('challenge_closed', 'This challenge has ended.');
  if (!mayJoin(row, context.me)) throw refusal('forbidden', 'This challenge is for another team.');
}

const firstJoin = ({ me, now, standing }, challenge, joinedDay) => ({
  userId: me.id,
  challengeId: challenge.id,
  joinedAt: now,
  joinedDay,
  arrivalsAtJoin: standing.arrivals,
  teamAtJoin: me.teamId,
  countedRevision: challenge.revision,
});

// Joining again changes only whether it is private. Unless told, someone who was private stays so.
export async function joinChallenge(context) {
  const { db, me, params, body, publish } = context;
  const before = await holdUnlessFinal(context, params.id);
  if (!before.joined) checkEntry(context, before);

  const choice = { joined: 1, private: Number(body.private ?? before.private ?? false) };
  await db
    .insertInto('participations')
    .values({ ...firstJoin(context, before, todayOf(context)), ...choice })
    .onConflict((conflict) => conflict.columns(['userId', 'challengeId']).doUpdateSet(choice))
    .execute();
  const after = await recount(context, await readChallenge(db, before.id, me.id));
  const wasOnBoard = Boolean(before.joined && !before.private);
  publish(participationChanged(after, wasOnBoard === Boolean(after.private)));
  return before.id;
}

export async function leaveChallenge(context) {
  const row = await holdUnlessFinal(context, context.params.id);
  if (row.joined) {
    await updateOwn(context, row.id, { joined: 0 });
    context.publish(participationChanged(row, !row.private));
  }
  return row.id;
}

export function requireJoined(row) {
  if (!row.joined) throw refusal('not_joined');
  return row;
}

export const joinedChallenge = async (context) =>
  requireJoined(await visibleChallenge(context, context.params.id));

export async function markFinishSeen(context) {
  const row = await joinedChallenge(context);
  await updateOwn(context, row.id, { finishSeen: 1 });
}
