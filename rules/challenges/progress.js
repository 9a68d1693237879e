// Challenge progress: worked out exactly and rounded down once, so that 100% means finished.
import { PARTS, partsIn } from './parts.js';

export const FINISHED = 100;

// The parts are added as fractions of big integers: in floating point, 29 / 100 * 100 is below 29.
export function progressOf(goals, done) {
  const parts = partsIn(goals);
  let numerator = 0n;
  let denominator = 1n;
  for (const part of parts) {
    const goal = BigInt(goals[part]);
    numerator = numerator * goal + BigInt(Math.min(done[part], goals[part])) * denominator;
    denominator *= goal;
  }
  return Number((numerator * BigInt(FINISHED)) / (denominator * BigInt(parts.length)));
}

const percentOf = (done, goal) => Math.min(FINISHED, Math.floor((done * FINISHED) / goal));

export const partPercents = (goals, done) =>
  Object.fromEntries(
    PARTS.map((part) => [part, goals[part] > 0 ? percentOf(done[part], goals[part]) : null]),
  );
