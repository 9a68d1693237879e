// The kinds of task, and what each takes as an answer.
import { LIMITS } from '../limits.js';

export const ANSWER_KINDS = {
  tick: { label: 'Tick', takesText: false, takesPhoto: false },
  text: { label: 'Text', takesText: true, takesPhoto: false },
  photo: { label: 'Photo', takesText: false, takesPhoto: true },
  textOrPhoto: { label: 'Text or photo', takesText: true, takesPhoto: true },
};

export function answerProblems(answerKind, { text, photoId }) {
  const { takesText, takesPhoto } = ANSWER_KINDS[answerKind];
  const written = text?.trim() ?? '';

  if (written && !takesText) return { text: 'This task does not take text.' };
  if (photoId && !takesPhoto) return { photoId: 'This task does not take a photo.' };
  if ([...written].length > LIMITS.taskAnswerCharacters) {
    return { text: `Keep your answer to ${LIMITS.taskAnswerCharacters.toLocaleString('en')} characters.` };
  }
  if (written || photoId) return {};
  if (takesText) return { text: takesPhoto ? 'Write an answer or add a photo.' : 'Write an answer.' };
  return takesPhoto ? { photoId: 'Add a photo.' } : {};
}
