// What makes a person, a team and an organisation's settings valid, for forms, files and the server.
import { LIMITS } from './limits.js';

const LONGEST_EMAIL = 254;
const MOST_XP_PER_POINT = 1000;
const EMAIL = /^[^\s\p{C}@<>()[\]\\,;:"]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+$/u;

export const normalEmail = (text) => text.trim().toLowerCase();

export const isEmail = (text) => text.length <= LONGEST_EMAIL && EMAIL.test(text);

export const nameFromEmail = (email) => email.split('@')[0].slice(0, LIMITS.nameCharacters);

// One spelling for names that look the same: composed accents and single spaces.
export const tidyName = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

function nameProblem(name, whose) {
  const tidy = tidyName(name);
  if (!tidy) return `Enter ${whose} name.`;
  if (tidy.length > LIMITS.nameCharacters)
    return `Keep ${whose} name to ${LIMITS.nameCharacters} characters.`;
  if (/\p{Cc}/u.test(tidy)) return `Remove the control characters from ${whose} name.`;
  return null;
}

// Checks only the fields that are given, so that it serves edits too.
export function personProblems({ email, displayName }) {
  const problems = {};
  if (email !== undefined && !isEmail(normalEmail(email))) {
    problems.email = 'Enter an email address such as name@company.com.';
  }
  const badName = displayName !== undefined && nameProblem(displayName, "the person's");
  if (badName) problems.displayName = badName;
  return problems;
}

export function teamProblems({ name }) {
  const badName = nameProblem(name, "the team's");
  return badName ? { name: badName } : {};
}

export function settingsProblems({ name, pointsPerXp }) {
  const problems = {};
  const badName = name !== undefined && nameProblem(name, "the organisation's");
  if (badName) problems.name = badName;
  const isRate = Number.isInteger(pointsPerXp) && pointsPerXp >= 1 && pointsPerXp <= MOST_XP_PER_POINT;
  if (pointsPerXp !== undefined && !isRate) {
    problems.pointsPerXp = `Enter a whole number from 1 to ${MOST_XP_PER_POINT}.`;
  }
  return problems;
}
