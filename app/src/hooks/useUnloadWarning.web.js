// Has the browser ask before the page is closed or reloaded.
import { useEffect } from 'react';

export default function useUnloadWarning(active) {
  useEffect(() => {
    if (!active) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
}
