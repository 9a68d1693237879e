// Photos that answer tasks.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { mayReadAnswers } from '../challenges/access.js';
import { readChallenge } from '../challenges/rows.js';
import { found } from '../errors.js';
import { id, idParams } from '../http/shapes.js';
import { sharedResponses } from '../tasks/responses.js';
import { ownerOf, savePhoto } from './store.js';

async function mayView({ db, me }, photoId) {
  if ((await ownerOf(db, photoId)) === me.id) return true;
  const uses = await sharedResponses(db).select('tasks.challengeId').where('photoId', '=', photoId).execute();
  for (const { challengeId } of uses) {
    const challenge = await readChallenge(db, challengeId);
    if (challenge.orgId === me.orgId && mayReadAnswers(challenge, me)) return true;
  }
  return false;
}

export default [
  {
    method: 'POST',
    url: '/photos',
    summary: 'Upload a JPEG, PNG or WebP photo. It is stored upright, scaled down and without metadata',
    accepts: 'image/*',
    bodyLimit: LIMITS.photoBytes,
    query: z.object({ id: id.optional() }),
    response: z.object({ id: z.string() }),
    // The image library is loaded on first use, which keeps an idle server small.
    prepare: async ({ body }) => (await import('./clean.js')).cleanPhoto(body),
    async handler(context) {
      const photoId = context.query.id ?? randomUUID();
      await savePhoto(context, photoId, context.prepared);
      return { id: photoId };
    },
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: 'A photo, for its owner and the organiser of the challenge whose task it answers',
    params: idParams,
    produces: 'image/jpeg',
    async handler(context) {
      const { db, params, reply } = context;
      found(await mayView(context, params.id));
      const photo = found(
        await db.selectFrom('photos').select('bytes').where('id', '=', params.id).executeTakeFirst(),
      );
      reply.type('image/jpeg');
      return photo.bytes;
    },
  },
];
