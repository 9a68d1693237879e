// Runs a job on request, never twice at once, and again after a growing, jittered wait while it fails.
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 60_000;

// `job` resolves with whether it finished. `leastWaitMs` can stretch a wait.
export function retrying(job, leastWaitMs = () => 0) {
  let running = false;
  let wanted = false;
  let urgent = false;
  let setbacks = 0;
  let timer = null;

  function backOff() {
    const ceiling = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** setbacks);
    setbacks += 1;
    timer = setTimeout(now, Math.max(ceiling * (0.5 + Math.random() / 2), leastWaitMs()));
  }

  // Runs the job unless it is backing off.
  async function soon() {
    wanted = true;
    if (running || timer) return;
    running = true;
    while (wanted && !timer) {
      wanted = urgent = false;
      if (await job().catch(() => false)) reset();
      else if (!urgent) backOff();
    }
    running = false;
  }

  function now() {
    clearTimeout(timer);
    timer = null;
    urgent = true;
    return soon();
  }

  function reset() {
    clearTimeout(timer);
    timer = null;
    setbacks = 0;
  }

  return { soon, now, reset };
}
