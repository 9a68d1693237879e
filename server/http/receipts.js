// Makes a write with an Idempotency-Key happen once, however often it is sent.
import { createHash } from 'node:crypto';
import { prepared } from '../database/prepared.js';
import { refusal } from '../errors.js';

const KEY_CHARACTERS = 200;

const findReceipt = prepared((db, { userId, key }) =>
  db
    .selectFrom('receipts')
    .select(['fingerprint', 'result'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);

const saveReceipt = prepared((db, { userId, key, fingerprint, result }) =>
  db.insertInto('receipts').values({ userId, key, fingerprint, result }),
);

const fingerprintOf = ({ method, url, body }) =>
  createHash('sha256')
    .update(`${method} ${url} `)
    .update(Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null))
    .digest('base64url')
    .slice(0, 16);

// The caller's row must be locked, so that two copies of a request can't both miss the receipt.
export async function once({ db, me, request }, work) {
  const key = request.headers['idempotency-key'];
  if (!key) return work();
  if (key.length > KEY_CHARACTERS) {
    throw refusal('invalid', `Idempotency-Key can be ${KEY_CHARACTERS} characters at most.`);
  }

  const fingerprint = fingerprintOf(request);
  const receipt = await findReceipt.first(db, { userId: me.id, key });
  if (receipt && receipt.fingerprint !== fingerprint) throw refusal('key_reused');
  if (receipt) return JSON.parse(receipt.result);

  const result = await work();
  await saveReceipt(db, { userId: me.id, key, fingerprint, result: JSON.stringify(result ?? null) });
  return result;
}
