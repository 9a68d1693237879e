// Runs one step of signing in at a time, and keeps which is under way and how the last one failed.
import { useRef, useState } from 'react';

export default function useSignInStep() {
  const [state, setState] = useState({ busy: null, error: null });
  const isRunning = useRef(false);

  async function run(name, step) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: name, error: null });
    const error = await step().then(
      () => null,
      (failure) => failure,
    );
    isRunning.current = false;
    setState({ busy: null, error, retry: () => run(name, step) });
  }

  return { ...state, run, clearError: () => setState((last) => ({ ...last, error: null })) };
}
