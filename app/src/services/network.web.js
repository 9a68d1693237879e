// Whether the browser has a network, from its own events, which need no polling.
export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  const watch = new AbortController();
  window.addEventListener('online', report, { signal: watch.signal });
  window.addEventListener('offline', report, { signal: watch.signal });
  report();
  return () => watch.abort();
}
