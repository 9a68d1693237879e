// Ready-made challenges for the editor, and running an earlier one again.
import { addDays } from '../days.js';
import { lengthInDays } from './schedule.js';

const NO_TARGETS = { bodyMin: 0, mindMin: 0, spiritCount: 0 };

export const TEMPLATES = [
  {
    id: 'balanced-month',
    title: 'A balanced month',
    description: 'Four weeks with a little of everything: move, pause, and notice what went well.',
    days: 28,
    targets: { bodyMin: 600, mindMin: 120, spiritCount: 12 },
    tasks: [
      { prompt: 'Try an activity that is new to you. What was it?', answerKind: 'textOrPhoto' },
      { prompt: 'Take a whole lunch break away from your screen', answerKind: 'tick' },
    ],
  },
  {
    id: 'active-week',
    title: '150 minutes in a week',
    description: 'Walk, wheel, swim or dance. Every kind of movement counts the same.',
    days: 7,
    targets: { bodyMin: 150 },
    tasks: [],
  },
  {
    id: 'calm-fortnight',
    title: 'A calmer fortnight',
    description: 'Five minutes of breathing or quiet focus a day, for two weeks.',
    days: 14,
    targets: { mindMin: 70 },
    tasks: [{ prompt: 'Switch off notifications for one hour', answerKind: 'tick' }],
  },
  {
    id: 'gratitude',
    title: 'Three weeks of gratitude',
    description: 'Write in your journal on most days. Entries are counted, and only you can read them.',
    days: 21,
    targets: { spiritCount: 15 },
    tasks: [{ prompt: 'Thank a colleague for something specific', answerKind: 'tick' }],
  },
  {
    id: 'fresh-air',
    title: 'Fresh air at lunchtime',
    description: 'Get outside for twenty minutes on each working day.',
    days: 14,
    targets: { bodyMin: 200 },
    tasks: [
      { prompt: 'Share the best view from your route', answerKind: 'photo' },
      { prompt: 'Take one meeting or call outdoors', answerKind: 'tick' },
    ],
  },
  {
    id: 'better-together',
    title: 'Better together',
    description: 'Move with someone else and turn on the buddy switch: those minutes count double.',
    days: 14,
    targets: { bodyMin: 400 },
    tasks: [{ prompt: 'Invite someone from another team to join you', answerKind: 'tick' }],
  },
  {
    id: 'deep-work',
    title: 'Deep work week',
    description: 'One 25-minute focus session on each working day, with a real break after it.',
    days: 7,
    targets: { bodyMin: 50, mindMin: 125 },
    tasks: [{ prompt: 'What helped you to concentrate?', answerKind: 'text' }],
  },
  {
    id: 'small-habits',
    title: 'Five small habits',
    description: 'No minutes to count: five small things to try in one week.',
    days: 7,
    targets: {},
    tasks: [
      { prompt: 'Keep water within reach all day', answerKind: 'tick' },
      { prompt: 'Stretch between two meetings', answerKind: 'tick' },
      { prompt: 'Finish work on time', answerKind: 'tick' },
      { prompt: 'Make a meal that you enjoy', answerKind: 'textOrPhoto' },
      { prompt: 'Which of these habits will you keep?', answerKind: 'text' },
    ],
  },
];

export const fromTemplate = ({ title, description, days, targets, tasks }, startsAt) => ({
  title,
  description,
  startsAt,
  endsAt: addDays(startsAt, days - 1),
  targets: { ...NO_TARGETS, ...targets },
  tasks: tasks.map(({ prompt, answerKind }) => ({ prompt, answerKind })),
});

export const runAgain = (challenge, startsAt) =>
  fromTemplate({ ...challenge, days: lengthInDays(challenge) }, startsAt);
