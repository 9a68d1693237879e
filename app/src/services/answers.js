// Answers the daily question through the offline queue.
import { localDay, localInstant } from '@wellbeing/rules/days';
import { randomUUID } from 'expo-crypto';
import { AFFECTED_PATHS } from './activities';
import { enqueue } from './queue';

// The server chooses the real id.
const activityAt = (startedAt, day) => ({
  id: randomUUID(),
  typeId: 'daily-question',
  pillar: 'mind',
  source: 'app',
  day,
  startedAt,
  durationSec: 0,
});

// Resolves with the queued item's key.
export async function saveAnswer(question, { value, comment }, { isFirst, replaces }) {
  const now = new Date();
  if (question.date !== localDay(now)) throw new Error('That question closed at midnight.');
  const answeredAt = localInstant(now);
  return enqueue({
    kind: 'answer',
    label: 'Daily question',
    method: 'POST',
    path: '/answers',
    body: { questionId: question.id, value, comment, answeredAt },
    recordId: question.id,
    refresh: AFFECTED_PATHS,
    replaces,
    meta: {
      activity: isFirst ? activityAt(answeredAt, question.date) : undefined,
      detail: [question.text, value, comment].filter(Boolean).join('\n'),
      edit: { screen: 'Question' },
    },
  });
}
