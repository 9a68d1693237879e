// Photos live in the database, where every server process and every backup reaches them.
import { sql } from 'kysely';
import { DAY_MS } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { refusal } from '../errors.js';

// An upload waits this long for its answer, which may be stuck in a phone's queue.
const UNUSED_KEPT_MS = LIMITS.typedDaysBackAccepted * DAY_MS;
const UNUSED_KEPT_PER_PERSON = LIMITS.tasksPerChallenge;

const unused = sql`not exists (select 1 from "taskResponses" where "photoId" = "photos"."id")`;

export const ownerOf = async (db, id) =>
  (await db.selectFrom('photos').select('userId').where('id', '=', id).executeTakeFirst())?.userId;

export const dropIfUnused = (db, id) => db.deleteFrom('photos').where('id', '=', id).where(unused).execute();

export const dropAbandoned = ({ database, clock }) =>
  database.write((db) =>
    db
      .deleteFrom('photos')
      .where('createdAt', '<', clock.now() - UNUSED_KEPT_MS)
      .where(unused)
      .execute(),
  );

async function makeRoom(db, userId) {
  const waiting = await db
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where(unused)
    .orderBy('createdAt', 'desc')
    .execute();
  for (const { id } of waiting.slice(UNUSED_KEPT_PER_PERSON - 1)) await dropIfUnused(db, id);
}

// The owner sending an id again changes nothing, so that an upload can be retried.
export async function savePhoto({ db, me, now }, id, bytes) {
  if ((await ownerOf(db, id)) === me.id) return;
  await makeRoom(db, me.id);
  const added = await db
    .insertInto('photos')
    .values({ id, userId: me.id, createdAt: now, bytes })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw refusal('already_exists', 'That photo id is taken. Choose another.');
}
