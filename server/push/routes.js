// Keeps the push token of each signed-in device.
import { z } from 'zod';
import { holdSession } from '../auth/holdSession.js';
import { text } from '../http/shapes.js';

const TOKEN_CHARACTERS = 500;

const device = z.object({
  token: text(TOKEN_CHARACTERS).min(1, "can't be empty"),
  platform: z.enum(['ios', 'android', 'web']),
});

// A sign-in has one token, and a token belongs to whoever last signed in on its device.
async function saveToken({ db, me, body }) {
  await holdSession(db, me.sessionId);
  const owner = { sessionId: me.sessionId, userId: me.id };
  await db.deleteFrom('pushTokens').where('sessionId', '=', me.sessionId).execute();
  await db
    .insertInto('pushTokens')
    .values({ ...owner, ...body })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ ...owner, platform: body.platform }))
    .execute();
  return { userId: me.id, ...body };
}

export default [
  {
    method: 'POST',
    url: '/push-tokens',
    summary: "Keep this device's push token until its sign-in ends",
    body: device,
    response: z.object({ userId: z.string(), token: z.string(), platform: device.shape.platform }),
    handler: saveToken,
  },
];
