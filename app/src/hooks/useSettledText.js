// What was typed, trimmed, once the typing pauses: a search then makes one request, not one a letter.
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

export function useSettledText(text) {
  const [settled, setSettled] = useState(text.trim());
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
