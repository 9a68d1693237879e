// Turns one row of a staff file into a person's details, or says what is wrong with it.
import { isEmail, normalEmail, personProblems, teamProblems, tidyName } from '#rules/people';
import { ROLES } from '#rules/roles';

const ROLE_WORDS = new Map([
  ...ROLES.map((role) => [role, role]),
  ['staff', 'employee'],
  ['user', 'employee'],
  ['member', 'employee'],
  ['line manager', 'manager'],
  ['administrator', 'admin'],
]);
const QUOTED_CHARACTERS = 60;

export const quoted = (text) =>
  `"${text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS)}…` : text}"`;

// Mail programs copy an address as "Ada Okafor <ada@example.com>" or as a mailto: link.
const addressIn = (cell) => normalEmail(/<([^<>]+)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, ''));

// Beside only a "Surname" or only a "First name" column, "Name" may hold the other half or the whole.
function nameFrom({ name, firstName, lastName }) {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  const part = firstName || lastName;
  if (!name) return part;
  if (!part || ` ${name.replaceAll(',', '')} `.includes(` ${part} `)) return name;
  return firstName ? `${firstName} ${name}` : `${name} ${lastName}`;
}

function shapeProblem(cells, layout) {
  if (cells.some((cell) => /[\r\n]/.test(cell) && cell.includes('@') && cell.includes(layout.delimiter))) {
    return 'A quote mark (") opens here and swallows the rows after it. Close it or remove it.';
  }
  if (cells.slice(layout.width).some((cell) => cell.trim())) {
    return `This row has more cells than the headings. Put quote marks around any text that contains ${quoted(layout.delimiter)}.`;
  }
  return null;
}

function detailsProblem({ email, displayName, team, role, managerEmail }, text) {
  if (!email) return 'The email is missing.';
  if (!isEmail(email)) return `${quoted(text.email)} isn't an email address.`;
  if (text.role && !role) {
    return `${quoted(text.role)} isn't a role. Use employee, manager or admin; if the column holds job titles, rename it "Job title".`;
  }
  if (managerEmail && !isEmail(managerEmail)) {
    return `The manager, ${quoted(text.manager)}, must be given by email address.`;
  }
  return personProblems({ displayName }).displayName ?? (team && teamProblems({ name: team }).name);
}

// A blank cell is undefined, which keeps the person's old value.
export function readRow(cells, layout) {
  const misshapen = shapeProblem(cells, layout);
  if (misshapen) return { problem: misshapen };

  const text = {};
  for (const [field, { index }] of Object.entries(layout.columns)) {
    text[field] = tidyName(cells[index]?.replace(/[\u200B\uFEFF]/g, '') ?? '') || undefined;
  }
  const details = {
    email: text.email && addressIn(text.email),
    displayName: nameFrom(text),
    team: text.team,
    role: ROLE_WORDS.get(text.role?.toLowerCase()),
    managerEmail: text.manager && addressIn(text.manager),
  };
  // HR systems list whoever is at the top as their own manager.
  if (details.managerEmail === details.email) details.managerEmail = undefined;
  return { ...details, problem: detailsProblem(details, text) };
}
