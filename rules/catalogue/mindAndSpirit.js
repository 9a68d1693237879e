// The Mind and Spirit types, which are logged by doing them in the app.
import { category, type } from './define.js';

const SESSION_RATE = 2;
// An answer and a journal entry earn a fixed amount, whatever time they take.
const UNTIMED = 0;

export const mind = category({ id: 'mind', name: 'Mind', icon: 'brain', pillar: 'mind' }, [
  type('breathing', 'Breathing', 'wind', SESSION_RATE, 'breathe, meditation, mindfulness, calm, relax'),
  type('focus', 'Focus session', 'timer', SESSION_RATE, 'deep work, pomodoro, concentrate, study'),
  type('daily-question', 'Daily question', 'message-circle-heart', UNTIMED, 'check in, mood, pulse'),
]);

export const spirit = category({ id: 'spirit', name: 'Spirit', icon: 'sparkles', pillar: 'spirit' }, [
  type('journal', 'Gratitude journal', 'notebook-pen', UNTIMED, 'diary, reflection, thankful, writing'),
]);
