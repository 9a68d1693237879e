// The time, renewed several times a second while `isTicking`, so that a clock never skips a digit.
import { useEffect, useState } from 'react';

const TICK_MS = 250;

export function useNow(isTicking) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isTicking]);

  return now;
}
