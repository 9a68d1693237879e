// Copies SQLite's log into its main file on another thread, so that requests seldom wait for that.
// Durability never depends on it: SQLite's own checkpoints do whatever this leaves undone.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const WRITES_PER_CHECKPOINT = 100;

export function checkpointerFor(file) {
  let worker;
  let exited;
  let isWorking = false;
  let writes = 0;

  function start() {
    worker = new Worker(new URL('./checkpointThread.js', import.meta.url), {
      workerData: file,
      execArgv: [],
    });
    worker.on('message', () => (isWorking = false));
    exited = once(worker, 'exit').catch(() => {});
  }

  return {
    noteWrites(count) {
      writes += count;
      if (writes < WRITES_PER_CHECKPOINT || isWorking) return;
      if (!worker) start();
      writes = 0;
      isWorking = true;
      worker.postMessage('checkpoint');
    },
    async close() {
      worker?.postMessage('close');
      await exited;
    },
  };
}
