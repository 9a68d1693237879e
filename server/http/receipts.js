// Makes a write with an Idempotency-Key happen once, however often it is sent.
import { hashOf } from '../auth/secrets.js';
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

const insertReceipt = (db, { userId, key, fingerprint, result }) =>
  db.insertInto('receipts').values({ userId, key, fingerprint, result });

const saveReceipt = prepared(insertReceipt);

const saveFirstReceipt = prepared((db, receipt) =>
  insertReceipt(db, receipt).onConflict((conflict) => conflict.doNothing()),
);

export const keepsReceipt = ({ method, access, receipt }) =>
  method !== 'GET' && access !== 'public' && receipt !== false;

function fingerprintOf({ method, url, body }) {
  const content = Buffer.isBuffer(body) ? hashOf(body) : JSON.stringify(body ?? null);
  return hashOf(`${method} ${url} ${content}`).slice(0, 16);
}

async function replayOrDo({ db, me, request }, work, save) {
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
  await save({ userId: me.id, key, fingerprint, result: JSON.stringify(result ?? null) });
  return result;
}

// The caller's row must be locked, so that two copies of a request can't both miss the receipt.
export const once = (context, work) =>
  replayOrDo(context, work, (receipt) => saveReceipt(context.db, receipt));

// For work that spans transactions. No lock is held, so a copy that arrives before the first has finished runs too.
export const onceFinished = (context, work) =>
  replayOrDo(context, work, (receipt) =>
    context.server.database.write((db) => saveFirstReceipt(db, receipt)),
  );
