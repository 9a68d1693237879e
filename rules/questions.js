// What makes a daily question and its answer valid, for the forms and the server.
import { LIMITS } from './limits.js';

export const SCALE = ['1', '2', '3', '4', '5'];
export const QUESTION_CHARACTERS = 200;
export const CHOICES = { min: 2, max: 8 };

export const valuesOf = ({ kind, options }) => (kind === 'scale' ? SCALE : options);

function optionsProblem(options) {
  if (options.length < CHOICES.min || options.length > CHOICES.max) {
    return `Give ${CHOICES.min} to ${CHOICES.max} choices.`;
  }
  if (options.some((option) => !option.trim() || option.length > LIMITS.nameCharacters)) {
    return `Each choice needs 1 to ${LIMITS.nameCharacters} characters.`;
  }
  return new Set(options).size < options.length ? 'Two choices are the same.' : null;
}

export function questionProblems({ text, kind, options }) {
  const problems = {};
  if (!text.trim()) problems.text = 'Write the question.';
  if (text.length > QUESTION_CHARACTERS)
    problems.text = `Keep the question to ${QUESTION_CHARACTERS} characters.`;
  const badOptions = kind === 'choice' && optionsProblem(options);
  if (badOptions) problems.options = badOptions;
  return problems;
}

export function answerProblems(question, { value, comment }) {
  const problems = {};
  const values = valuesOf(question);
  if (!values.includes(value)) problems.value = `Choose one of: ${values.join(', ')}.`;
  if (comment?.length > LIMITS.commentCharacters) {
    problems.comment = `Keep the comment to ${LIMITS.commentCharacters} characters.`;
  }
  return problems;
}
