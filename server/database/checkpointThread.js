// The thread behind checkpointer.js, with a connection of its own.
import { parentPort, workerData as file } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const handle = new Sqlite(file, { fileMustExist: true });
handle.pragma('synchronous = FULL');

parentPort.on('message', (order) => {
  if (order === 'close') {
    handle.close();
    parentPort.close();
    return;
  }
  try {
    handle.pragma('wal_checkpoint(PASSIVE)');
  } catch {
    // A full disk fails the writes too, which report it. The next checkpoint tries again.
  }
  parentPort.postMessage('done');
});
