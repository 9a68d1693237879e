// What makes a journal entry valid, for its form and the server.
import { LIMITS } from './limits.js';

export const GRATITUDES = 3;

export function journalProblems({ gratitudes, reflection }) {
  const length = [...gratitudes, reflection].reduce((sum, text) => sum + text.trim().length, 0);
  if (length === 0) return { reflection: 'Write a gratitude or a reflection first.' };
  if (length > LIMITS.journalCharacters) {
    return {
      reflection: `An entry can be ${LIMITS.journalCharacters} characters at most; this one has ${length}.`,
    };
  }
  return {};
}
