// Loads a component's code when it is first needed. Unlike React.lazy, a failed load can be tried again.
import { useEffect, useState } from 'react';
import { useOnline } from '../hooks/useOnline';
import { loadSharedChunk } from './sharedChunk';

const loaded = new Map();

// Every `import()` in the app goes through here, because of the shared chunk.
export async function preload(load) {
  await loadSharedChunk();
  loaded.set(load, (await load()).default);
  return loaded.get(load);
}

export default function useOnDemand(load, delayMs = 0) {
  const online = useOnline();
  const [state, setState] = useState({ Component: loaded.get(load), failed: false });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (state.Component) return undefined;
    const start = () =>
      preload(load).then(
        (Component) => setState({ Component, failed: false }),
        () => setState({ failed: true }),
      );
    const timer = setTimeout(start, delayMs);
    return () => clearTimeout(timer);
  }, [load, delayMs, online, attempt, state.Component]);

  function retry() {
    setState({ failed: false });
    setAttempt(attempt + 1);
  }

  return { ...state, retry };
}
