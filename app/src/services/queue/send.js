// One try at sending one item, and what each kind of answer does to it.
import { HOUR_MS } from '@wellbeing/rules/days';
import { toast } from '../../stores/toast';
import { checkServer } from '../connection';
import { ApiError, isExpiry, request } from '../http';
import { readFileBytes } from './files';
import { eraseItems, findItem, isOpenFor, remember, saveItem, useQueue } from './items';
import { itemsOfRecord, rewrites } from './order';

const FAILURES_BEFORE_SETTING_ASIDE = 5;
const LONGEST_RETRY_AFTER_MS = HOUR_MS;

async function contentOf({ body, file }) {
  if (!file) return { body };
  try {
    return { body: await readFileBytes(file.name), contentType: file.contentType };
  } catch {
    throw new ApiError({ code: 'file_unreadable', message: "This device couldn't read the saved file." });
  }
}

// False once the item has been discarded or replaced, or its owner has signed out.
const isCurrent = (item) => findItem(item.key)?.idempotencyKey === item.idempotencyKey;

async function setAside(item, { code, message, fields, refused }) {
  const ofRecord = itemsOfRecord(item.recordId, useQueue.getState().items);
  const later = ofRecord.find((other) => other.position > item.position);
  // Keeping it would let a retry overwrite the newer version.
  if (later && rewrites(later, item)) return eraseItems([item]);
  await saveItem({ ...item, state: 'refused', error: { code, message, fields, refused } });
  toast(`${item.label} couldn't sync. ${message}`, { tone: 'danger' });
}

async function recordFailure(item, error) {
  if (error.refused) {
    await setAside(item, error);
    return true;
  }
  if (error.retryAfterMs) {
    await saveItem({ ...item, notBefore: Date.now() + Math.min(error.retryAfterMs, LONGEST_RETRY_AFTER_MS) });
    return false;
  }
  // Only a failure that is about this item counts against it: not an outage, a busy server or the sign-in.
  const isBlameless = error.status === 429 || error.code === 'locked' || isExpiry(error);
  if (isBlameless || !(await checkServer()) || !isCurrent(item)) return false;
  const failures = item.failures + 1;
  const givesWay = failures >= FAILURES_BEFORE_SETTING_ASIDE;
  await (givesWay ? setAside(item, error) : saveItem({ ...item, failures }));
  return givesWay;
}

// How long the server asked to be left alone. A longer wait than was ever stored means the clock was put back.
export function waitAskedFor({ notBefore = 0 }) {
  const waitMs = notBefore - Date.now();
  return waitMs > 0 && waitMs <= LONGEST_RETRY_AFTER_MS ? waitMs : 0;
}

// Says whether the queue can go on to the next item.
export async function sendItem(queued) {
  const item = { ...queued, firstSentAt: queued.firstSentAt ?? Date.now() };
  let reply;
  try {
    const content = await contentOf(item);
    if (!isOpenFor(item)) return true;
    reply = await request(item.method, item.path, { ...content, idempotencyKey: item.idempotencyKey });
  } catch (error) {
    if (!isCurrent(item)) return true;
    if (!queued.firstSentAt) await saveItem(item);
    return recordFailure(item, error);
  }
  const applied = { ...item, state: 'applied', reply };
  // A full device must not stall the queue that would free it. After a restart, a resend gets the same reply.
  await saveItem(applied).catch(() => remember(applied));
  return true;
}
