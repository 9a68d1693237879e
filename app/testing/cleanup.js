// Work to do when the current test ends, newest first.
const cleanups = [];

export const afterThisTest = (cleanup) => cleanups.push(cleanup);

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
