// A recording's fixes in IndexedDB, one record a fix.
import { createStore, promisifyRequest, setMany } from 'idb-keyval';

const store = createStore('wellbeing-recordings', 'fixes');

const keysOf = (recordingId) => window.IDBKeyRange.bound([recordingId, 0], [recordingId, Infinity]);

export const appendFixes = (recordingId, fixes) =>
  setMany(
    fixes.map((fix) => [[recordingId, fix.t], fix]),
    store,
  );

export const readFixes = (recordingId) =>
  store('readonly', (fixes) => promisifyRequest(fixes.getAll(keysOf(recordingId))));

export const eraseFixes = (recordingId) =>
  store('readwrite', (fixes) => promisifyRequest(fixes.delete(keysOf(recordingId))));
