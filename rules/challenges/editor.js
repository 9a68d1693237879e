// What makes a challenge valid, which fields lock once it is under way, and what its targets mean per day.
import { dayAt } from '../days.js';
import { LIMITS } from '../limits.js';
import { amountText, PILLAR_PARTS, PILLAR_TARGETS } from './parts.js';
import { lengthInDays } from './schedule.js';

export const EDITOR_LIMITS = { descriptionCharacters: 2000, promptCharacters: 300, target: 1_000_000 };

const TARGETS = Object.values(PILLAR_TARGETS);

const isDay = (text) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && dayAt(Date.parse(text)) === text;
const isTarget = (value) => Number.isInteger(value) && value >= 0 && value <= EDITOR_LIMITS.target;
const tooLong = (text, limit) =>
  [...text.trim()].length > limit && `Keep this to ${limit.toLocaleString('en')} characters.`;
const withoutBlanks = (entries) => Object.fromEntries(entries.filter(([, message]) => message));

function endProblem({ startsAt, endsAt }) {
  if (!isDay(endsAt)) return 'Choose the last day.';
  return isDay(startsAt) && endsAt < startsAt && 'The last day cannot be before the first.';
}

const targetProblem = (value) =>
  !isTarget(value) && `Use a whole number from 0 to ${EDITOR_LIMITS.target.toLocaleString('en')}.`;

const promptProblem = (prompt) =>
  prompt.trim() ? tooLong(prompt, EDITOR_LIMITS.promptCharacters) : 'Say what the task is, or remove it.';

// Keys are field paths, such as `title`, `targets.bodyMin` and `tasks.0.prompt`.
export function challengeProblems(challenge) {
  const { title, description, scope, teamId, startsAt, targets, tasks } = challenge;
  const hasPart = tasks.length > 0 || TARGETS.some((target) => targets[target] !== 0);
  return withoutBlanks([
    ['title', title.trim() ? tooLong(title, LIMITS.nameCharacters) : 'Give the challenge a title.'],
    ['description', tooLong(description, EDITOR_LIMITS.descriptionCharacters)],
    ['teamId', scope === 'team' && !teamId && 'Choose a team.'],
    ['startsAt', !isDay(startsAt) && 'Choose the first day.'],
    ['endsAt', endProblem(challenge)],
    ['targets', !hasPart && 'Set at least one target or add a task.'],
    ...TARGETS.map((target) => [`targets.${target}`, targetProblem(targets[target])]),
    ['tasks', tasks.length > LIMITS.tasksPerChallenge && `Keep to ${LIMITS.tasksPerChallenge} tasks.`],
    ...tasks.map(({ prompt }, index) => [`tasks.${index}.prompt`, promptProblem(prompt)]),
  ]);
}

// Nobody could join a challenge published after its last day.
export const publishProblems = ({ endsAt }, today) =>
  endsAt < today ? { endsAt: 'This day has passed. Choose a later one.' } : {};

export const LOCKED_FIELDS = ['scope', 'teamId', 'startsAt', 'targets', 'tasks'];
const LOCKED_REASON = 'This cannot change now that the challenge has started and people have joined.';

const COMPARED = {
  targets: (targets) => TARGETS.map((target) => targets[target]),
  tasks: (tasks) => tasks.map(({ prompt, answerKind }) => [prompt.trim(), answerKind]),
};

export function hasChanged(field, saved, edited) {
  const compared = COMPARED[field] ?? ((value) => value ?? null);
  return JSON.stringify(compared(saved[field])) !== JSON.stringify(compared(edited[field]));
}

// For a challenge that has started and that someone has joined.
export const lockProblems = (saved, edited) =>
  withoutBlanks([
    ...LOCKED_FIELDS.map((field) => [field, hasChanged(field, saved, edited) && LOCKED_REASON]),
    ['endsAt', edited.endsAt < saved.endsAt && 'People have joined, so the last day can only move later.'],
  ]);

function rhythmOf(part, target, days) {
  if (target < days) {
    const gap = Math.floor(days / target);
    if (gap > 1) return `${amountText(part, 1)} every ${gap} days`;
  }
  return `${amountText(part, Math.ceil(target / days))} a day`;
}

// A pace that would meet each target, such as "22 Body minutes a day". Empty until the dates are valid.
export function dailyPreview(challenge) {
  if (!isDay(challenge.startsAt) || endProblem(challenge)) return [];
  return PILLAR_PARTS.map((part) => ({ part, target: challenge.targets[PILLAR_TARGETS[part]] }))
    .filter(({ target }) => isTarget(target) && target > 0)
    .map(({ part, target }) => ({ part, text: rhythmOf(part, target, lengthInDays(challenge)) }));
}
