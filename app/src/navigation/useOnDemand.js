// Loads a component's code when it is first needed. Unlike React.lazy, a failed load can be tried again.
import { useEffect, useState } from 'react';
import { useOnline } from '../hooks/useOnline';

const loaded = new Map();

export async function preload(load) {
  if (!loaded.has(load)) loaded.set(load, (await load()).default);
  return loaded.get(load);
}

export default function useOnDemand(load) {
  const online = useOnline();
  const [state, setState] = useState({ Component: loaded.get(load), failed: false });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (state.Component) return;
    preload(load).then(
      (Component) => setState({ Component, failed: false }),
      () => setState({ failed: true }),
    );
  }, [load, online, attempt, state.Component]);

  function retry() {
    setState({ failed: false });
    setAttempt(attempt + 1);
  }

  return { ...state, retry };
}
