// The built-in questions, for days on which the admin wrote none. On a scale, 5 is always the good end.
import { v5 as uuidFrom } from 'uuid';
import { daysBetween } from '#rules/days';

const scale = (text) => ({ text, kind: 'scale', options: [] });
const choice = (text, options) => ({ text, kind: 'choice', options });

// Its length shares no factor with 7, so no question is stuck on one weekday.
const ROTATION = [
  scale('How are you feeling today?'),
  scale('How well did you sleep last night?'),
  choice('What would help you most today?', ['A break', 'Some movement', 'Quiet time', 'Company']),
  scale('How is your energy today?'),
  scale('How manageable is your workload this week?'),
  scale('How connected do you feel to the people around you?'),
  choice('When did you last spend time outdoors?', ['Today', 'Yesterday', 'This week', 'Longer ago']),
  scale('How calm do you feel right now?'),
  scale('How well have you been able to switch off lately?'),
  scale('How supported do you feel at work?'),
  choice('What lifted your mood most recently?', ['People', 'Exercise', 'Rest', 'Getting something done']),
  scale('How easy is it to concentrate today?'),
  scale('How good does your body feel today?'),
  scale('How happy are you with the balance between work and the rest of life?'),
  scale('How much are you looking forward to tomorrow?'),
];

// The id is derived, so the question needs no row until someone answers it.
export const builtInQuestion = (orgId, date) => ({
  id: uuidFrom(date, orgId),
  orgId,
  date,
  ...ROTATION[Math.abs(daysBetween('2000-01-01', date)) % ROTATION.length],
});
