// Answers to challenge tasks, and their photos, through the offline queue.
import { randomUUID } from 'expo-crypto';
import { discardItem, enqueue, retryItem } from './queue';
import { useQueue } from './queue/items';

const unsentWhere = (matches) =>
  useQueue.getState().items.filter((item) => item.state !== 'applied' && matches(item));

// The queued upload of a photo that the server doesn't have yet.
export const uploadOf = (photoId) => unsentWhere(({ recordId }) => recordId === photoId)[0];

// Each answer replaces the whole of the last, so an unsent one must never be retried over it.
async function dropUnsent(task, keptPhotoId) {
  const superseded = unsentWhere(({ meta, recordId }) => meta.taskId === task.id && recordId !== keptPhotoId);
  for (const { key } of superseded) await discardItem(key);
}

const metaOf = ({ id, challengeId }, detail) => ({
  taskId: id,
  detail,
  edit: { screen: 'Task', params: { id: challengeId, taskId: id } },
});

const changeTo = (task) => ({
  kind: 'task-answer',
  path: `/tasks/${task.id}/response`,
  recordId: task.id,
  refresh: ['/challenges', `/challenges/${task.challengeId}`, '/badges'],
});

// Gives the photo's id, and the key of its upload if the answer has to wait for one.
async function queuePhoto(task, { id, file }) {
  if (id) {
    const upload = uploadOf(id);
    if (upload?.state === 'refused') await retryItem(upload.key);
    return { id, key: upload?.key };
  }
  const recordId = randomUUID();
  const key = await enqueue({
    kind: 'task-photo',
    label: 'Task photo',
    method: 'POST',
    path: `/photos?id=${recordId}`,
    file,
    recordId,
    meta: metaOf(task, task.prompt),
  });
  return { id: recordId, key };
}

// `photo` is `{ file }` for one just picked, or `{ id }` to keep the earlier answer's. Throws if the device can't save.
export async function answerTask(task, { text = '', photo } = {}) {
  await dropUnsent(task, photo?.id);
  const upload = photo && (await queuePhoto(task, photo));
  await enqueue({
    ...changeTo(task),
    label: 'Task answer',
    method: 'POST',
    body: { text: text.trim() || null, photoId: upload?.id ?? null },
    dependsOn: upload?.key,
    meta: metaOf(task, `${task.prompt}\n${text}`.trim()),
  });
}

export async function undoTask(task) {
  await dropUnsent(task);
  await enqueue({
    ...changeTo(task),
    label: 'Undoing a task',
    method: 'DELETE',
    meta: metaOf(task, task.prompt),
  });
}
