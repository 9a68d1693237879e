// Signing in: a token at once, which works when the emailed code has confirmed it.
import { MINUTE_MS } from '#rules/days';
import { refusal } from '../errors.js';
import { lockStanding } from '../ledger/standings.js';
import { checkCap, CODES_SENT, uncount, WRONG_CODES } from './counters.js';
import { codeHashOf, hashOf, newCode, newSecret } from './secrets.js';
import { openSession, SESSION_MS } from './sessions.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const LOOPBACK = /^(127\.|::1$|::ffff:127\.)/;

export const skipsCode = ({ server, request }) => server.settings.demo && LOOPBACK.test(request.ip);

const markSignedIn = (db, userId, now) =>
  db
    .updateTable('users')
    .set({ signedInAt: now })
    .where('id', '=', userId)
    .where('signedInAt', 'is', null)
    .execute();

export async function openVerifiedSession(db, userId, now) {
  await markSignedIn(db, userId, now);
  return openSession(db, { userId, createdAt: now, expiresAt: now + SESSION_MS });
}

const codeMail = (to, code) => ({
  to,
  subject: 'Your Trefoil sign-in code',
  text: [
    `Your code: ${code}`,
    '',
    `It works once, for ${CODE_MINUTES} minutes. Never pass it on.`,
    "If you didn't ask for it, you can ignore this email.",
    '',
  ].join('\n'),
});

async function accountOf(db, email) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!user) throw refusal('no_org');
  return user;
}

export async function startSignIn(context, email) {
  const { server, now } = context;
  const user = await accountOf(context.db, email);
  if (skipsCode(context)) {
    return {
      token: await server.database.write((db) => openVerifiedSession(db, user.id, now)),
      verified: true,
    };
  }

  const token = newSecret();
  const code = newCode();
  await server.database.write(async (db) => {
    await lockStanding(db, user.id);
    // An admin may have changed the account's email since, and the old address must get no code.
    if ((await accountOf(db, email)).id !== user.id) throw refusal('no_org');
    const countCode = await checkCap(db, CODES_SENT, { userId: user.id, now });
    await countCode();
    const expiresAt = now + CODE_MINUTES * MINUTE_MS;
    await openSession(db, {
      token,
      userId: user.id,
      codeHash: codeHashOf(token, code),
      createdAt: now,
      expiresAt,
    });
  });
  try {
    await server.mailer.send(codeMail(email, code));
  } catch (error) {
    await server.database.write((db) => uncount(db, CODES_SENT, user.id));
    throw error;
  }
  return { token, verified: false };
}

function whyUnusable({ codeHash, expiresAt, wrongCodes }, now) {
  if (!codeHash) return 'That code has been used. Ask for a new one.';
  if (expiresAt <= now) return 'That code has expired. Ask for a new one.';
  if (wrongCodes >= TRIES_PER_CODE)
    return `That code has had ${TRIES_PER_CODE} wrong tries. Ask for a new one.`;
  return null;
}

export async function confirmCode({ server, now }, token, code) {
  const id = hashOf(token);
  const confirmed = await server.database.write(async (db) => {
    const find = () => db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
    const update = (changes) => db.updateTable('sessions').set(changes).where('id', '=', id).execute();

    // Read again under the lock, so that simultaneous guesses are counted one by one.
    const userId = (await find())?.userId;
    const session = userId && (await lockStanding(db, userId)) && (await find());
    if (!session) throw refusal('signed_out');
    const unusable = whyUnusable(session, now);
    if (unusable) throw refusal('wrong_code', unusable);
    const countWrongCode = await checkCap(db, WRONG_CODES, { userId, now });

    if (session.codeHash !== codeHashOf(token, code)) {
      await countWrongCode();
      await update({ wrongCodes: session.wrongCodes + 1 });
      return false;
    }
    await update({ codeHash: null, expiresAt: now + SESSION_MS });
    await markSignedIn(db, userId, now);
    return true;
  });
  // Refused after the commit, so that the wrong try stays counted.
  if (!confirmed) throw refusal('wrong_code');
}
