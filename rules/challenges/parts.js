// The parts that a challenge can have, and how to name an amount of each.
export const PILLAR_TARGETS = { body: 'bodyMin', mind: 'mindMin', spirit: 'spiritCount' };
export const PILLAR_PARTS = Object.keys(PILLAR_TARGETS);
export const PARTS = [...PILLAR_PARTS, 'tasks'];

const UNITS = {
  body: ['Body minute', 'Body minutes'],
  mind: ['Mind minute', 'Mind minutes'],
  spirit: ['journal entry', 'journal entries'],
  tasks: ['task', 'tasks'],
};

export const unitOf = (part, amount) => UNITS[part][amount === 1 ? 0 : 1];

export const amountText = (part, amount) => `${amount} ${unitOf(part, amount)}`;

// How much of each part finishes the challenge. A goal of 0 means that it lacks the part.
export const goalsOf = ({ targets, taskCount }) => ({
  body: targets.bodyMin,
  mind: targets.mindMin,
  spirit: targets.spiritCount,
  tasks: taskCount,
});

export const partsIn = (goals) => PARTS.filter((part) => goals[part] > 0);
