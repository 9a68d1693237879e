// Turns a challenge into the editor's values, and those values into what the server takes.
import { hasChanged } from '@wellbeing/rules/challenges/editor';
import { randomUUID } from 'expo-crypto';
import { wholeNumberIn } from '../admin/hooks/useRecordForm';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

// The key keeps a task's field in place when one above it is removed.
export const taskValues = ({ prompt, answerKind }) => ({ key: randomUUID(), prompt, answerKind });

export const toValues = ({ title, description, teamId, teamName, startsAt, endsAt, targets, tasks }) => ({
  title,
  description,
  team: teamId ? { id: teamId, name: teamName } : null,
  startsAt,
  endsAt,
  targets: mapValues(targets, (target) => (target > 0 ? String(target) : '')),
  tasks: tasks.map(taskValues),
});

export const toChallenge = ({ team, targets, tasks, ...rest }) => ({
  ...rest,
  scope: team ? 'team' : 'company',
  teamId: team?.id ?? null,
  targets: mapValues(targets, (text) => (text.trim() ? wholeNumberIn(text) : 0)),
  tasks: tasks.map(({ prompt, answerKind }) => ({ prompt, answerKind })),
});

// Only what changed is sent, so that another organiser's edit to a different field survives.
export const changesTo = (saved, edited) =>
  Object.fromEntries(Object.entries(edited).filter(([field]) => hasChanged(field, saved, edited)));
