// How a challenge, its parts and a person's standing in it are put into words.
import { amountText, goalsOf, PARTS, partsIn } from '@wellbeing/rules/challenges/parts';
import { CircleCheck, Trophy } from '../../components/icons';
import { joinFacts } from '../../data/activityText';
import { formatDay, plural } from '../../data/format';
import { PILLARS } from '../../data/pillars';

export const PART_LOOKS = {
  body: { ...PILLARS.body, tone: 'body' },
  mind: { ...PILLARS.mind, tone: 'mind' },
  spirit: { ...PILLARS.spirit, tone: 'spirit' },
  tasks: { name: 'Tasks', icon: CircleCheck, tone: 'success' },
};

// Before the start and after the end there is no pace to keep.
export const PACE_PILLS = {
  on_pace: { label: 'On pace', tone: 'success' },
  behind: { label: 'Behind pace', tone: 'warning' },
  finished: { label: 'Finished', tone: 'success' },
};

const PHASE_NAMES = { draft: 'Draft', provisional: 'Provisional results', final: 'Final results' };

export function timingOf({ phase, startsAt, daysLeft }) {
  if (phase === 'upcoming') return `Starts ${formatDay(startsAt).replace('Tomorrow', 'tomorrow')}`;
  if (phase === 'running') return daysLeft === 1 ? 'Last day' : `${plural(daysLeft, 'day')} left`;
  return PHASE_NAMES[phase];
}

export const audienceOf = ({ teamName }) => teamName ?? 'Whole company';

// Each part that the challenge has, as `{ part, goal, name, icon, tone }`.
export function partsOf(challenge) {
  const goals = goalsOf(challenge);
  return partsIn(goals).map((part) => ({ part, goal: goals[part], ...PART_LOOKS[part] }));
}

// A challenge that is mostly about one pillar wears its hue.
export function lookOf(challenge) {
  const parts = partsOf(challenge);
  return parts.length > 2 ? { icon: Trophy, tone: 'brand' } : parts[0];
}

// A mixed challenge's hero has the many-hued ground.
export function heroToneOf(challenge) {
  const { tone } = lookOf(challenge);
  return tone === 'brand' ? undefined : tone;
}

const signed = (part, amount) => `${amount < 0 ? '−' : '+'}${amountText(part, Math.abs(amount))}`;

// "+40 Body minutes · +1 task"
export const additionsText = (added) =>
  joinFacts(...PARTS.map((part) => added[part] && signed(part, added[part])));

// What one activity added to a challenge, or why it added nothing.
export const verdictText = ({ counted, part, amount, explanation }) =>
  counted ? signed(part, amount) : `Not counted. ${explanation}`;
