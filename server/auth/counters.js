// Caps on guessing and mailing codes, kept in the database so that all server processes share them.
import { DAY_MS, HOUR_MS } from '#rules/days';
import { refusal } from '../errors.js';

export const WRONG_CODES = {
  name: 'wrongCodes',
  limit: 25,
  periodMs: DAY_MS,
  message: 'This account has had 25 wrong codes in a day. Please try again tomorrow.',
};

export const CODES_SENT = {
  name: 'codesSent',
  limit: 30,
  periodMs: HOUR_MS,
  message: 'This account has been sent 30 codes in an hour. Please try again later.',
};

// Refuses when the cap is reached, and otherwise gives a function that counts one more.
// The person's row must be locked.
export async function checkCap(db, { name, limit, periodMs, message }, { userId, now }) {
  const running = await db
    .selectFrom('signInCounters')
    .select(['count', 'resetsAt'])
    .where('userId', '=', userId)
    .where('name', '=', name)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  const { count, resetsAt } = running ?? { count: 0, resetsAt: now + periodMs };
  if (count >= limit) {
    throw refusal('too_many_requests', message, { retryAfterSec: Math.ceil((resetsAt - now) / 1000) });
  }

  return () =>
    db
      .insertInto('signInCounters')
      .values({ userId, name, count: count + 1, resetsAt })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'name']).doUpdateSet({ count: count + 1, resetsAt }),
      )
      .execute();
}

// For a code that never left the server, so that a mail outage locks nobody out.
export const uncount = (db, { name }, userId) =>
  db
    .updateTable('signInCounters')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('userId', '=', userId)
    .where('name', '=', name)
    .execute();
