// Keeps a sign-in from ending during a write that refers to it. It may have ended since the request was let in.
import { locking } from '../database/dialect.js';
import { refusal } from '../errors.js';

export async function holdSession(db, sessionId) {
  const session = db.selectFrom('sessions').select('id').where('id', '=', sessionId);
  if (!(await locking(db, session).executeTakeFirst())) throw refusal('signed_out');
}
