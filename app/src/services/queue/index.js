// The offline queue: every write that must survive a lost connection goes through here. See docs/offline.md.
import { randomUUID } from 'expo-crypto';
import { draining } from './drain';
import { deleteFile, fileUri, saveFile } from './files';
import { eraseItems, findItem, saveItem, useQueue } from './items';
import { dependantsOf, itemsOfRecord, movingItems, rewrites } from './order';
import { isFinished, replyListeners, settling } from './settle';

let lastPosition = 0;

// The clock orders items across tabs; the items already there keep the order when the clock is put back.
function nextPosition(items) {
  lastPosition = Math.max(Date.now(), lastPosition + 1, (items.at(-1)?.position ?? 0) + 1);
  return lastPosition;
}

// A corrected write takes over the refused one's key and place, so that its dependants follow it.
function replacedBy(write, items) {
  const last = itemsOfRecord(write.recordId, items).at(-1);
  const candidate = findItem(write.replaces) ?? (last && rewrites(write, last) ? last : null);
  return candidate?.state === 'refused' ? candidate : null;
}

// A change to a record waits for the write that creates it.
const creatorsOf = (write, items) =>
  itemsOfRecord(write.recordId, items)
    .filter((item) => item.method === 'POST' && item.state === 'queued' && !rewrites(write, item))
    .map((item) => item.key);

// Resolves with the item's key once it is on the device. If this throws, nothing was saved.
export async function enqueue(write) {
  const {
    kind,
    label,
    method,
    path,
    body,
    file,
    recordId,
    dependsOn = [],
    refresh = [],
    meta = {},
    notify,
  } = write;
  const { userId, items } = useQueue.getState();
  if (!userId) throw new Error('Sign in to continue.');

  const replaced = replacedBy(write, items);
  const idempotencyKey = randomUUID();
  const item = {
    userId,
    key: replaced?.key ?? idempotencyKey,
    position: replaced?.position ?? nextPosition(items),
    savedAt: Date.now(),
    state: 'queued',
    failures: 0,
    idempotencyKey,
    kind,
    label,
    method,
    path,
    body,
    file: file && { name: idempotencyKey, contentType: file.contentType ?? 'application/json' },
    recordId,
    dependsOn: [dependsOn, replaced ? replaced.dependsOn : creatorsOf(write, items)].flat().filter(Boolean),
    refresh,
    meta,
    notify,
  };

  try {
    if (file) await saveFile(item.file.name, file);
    await saveItem(item);
  } catch (cause) {
    if (file) deleteFile(item.file.name).catch(() => {});
    throw new Error("This device couldn't save that. Free some space and try again.", { cause });
  }
  if (replaced?.file) deleteFile(replaced.file.name).catch(() => {});
  draining.soon();
  return item.key;
}

// What screens show as pending: queued items, and applied ones that fetched data doesn't have yet.
export const pendingItems = (kind, { items, finished } = useQueue.getState()) =>
  movingItems(items).filter((item) => (!kind || item.kind === kind) && !isFinished(item, finished));

export async function retryItem(key) {
  const { error, ...item } = findItem(key);
  // Short of a refusal, the server may have saved it already, and only the same key makes a resend safe.
  const idempotencyKey = error.refused ? randomUUID() : item.idempotencyKey;
  await saveItem({ ...item, state: 'queued', failures: 0, idempotencyKey });
  draining.now();
}

async function discardWhere(matches) {
  const unsent = useQueue.getState().items.filter((item) => item.state !== 'applied');
  const chosen = unsent.filter(matches);
  await eraseItems([...dependantsOf(chosen, unsent).reverse(), ...chosen]);
}

// Both also discard whatever depends on the items.
export const discardItem = (key) => discardWhere((item) => item.key === key);
export const discardKind = (kind) => discardWhere((item) => item.kind === kind);

// Gives `listener` each applied item of this kind that was queued with `notify`, at least once: the item is
// kept, across restarts, until the listener has finished with it. One listener a kind.
export function onApplied(kind, listener) {
  replyListeners.set(kind, listener);
  settling.soon();
  return () => replyListeners.get(kind) === listener && replyListeners.delete(kind);
}

export const queuedFileUri = (item) => fileUri(item.file.name);
