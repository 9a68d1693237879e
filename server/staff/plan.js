// Works out what a staff file would change, without changing anything.
import { nameKeyOf } from '../account/enrol.js';
import { changesManager, orderByReportingLine } from './reportingLines.js';
import { quoted } from './rows.js';
import { forEachInSlices } from './slices.js';

function rowProblem(row, firstRow, { people, takenElsewhere }, importerId) {
  const person = people.get(row.email);
  if (firstRow !== row) return `${quoted(row.email)} is already on row ${firstRow.row}.`;
  if (takenElsewhere.has(row.email)) return `${quoted(row.email)} has an account with another organisation.`;
  if (!person && !row.displayName) return 'The name is missing.';
  if (person?.id === importerId && row.role && row.role !== 'admin') {
    return "This is you, and an import can't take away your admin role. Clear the role, or make it admin.";
  }
  return undefined;
}

// Blanks whatever the row only repeats, and says whether anything is left.
function keepOnlyChanges(row, person, { people, teamIds }) {
  if (row.displayName === person.displayName) row.displayName = undefined;
  if (row.role === person.role) row.role = undefined;
  if (row.team && teamIds.get(nameKeyOf(row.team)) === person.teamId) row.team = undefined;
  if (!changesManager(row, people)) row.managerEmail = undefined;
  return Boolean(row.displayName || row.role || row.team || row.managerEmail);
}

// Gives the rows that change something, managers first, and the outcome to report.
export async function planImport(rows, known, importerId) {
  const rowOf = new Map();
  await forEachInSlices(rows, (row) => {
    if (row.email && !rowOf.has(row.email)) rowOf.set(row.email, row);
    row.problem ??= rowProblem(row, rowOf.get(row.email), known, importerId);
  });
  const sound = await orderByReportingLine(rows, rowOf, known.people);
  const managerEmails = new Set(sound.map((row) => row.managerEmail));

  const changes = [];
  const newTeams = new Map();
  let created = 0;
  await forEachInSlices(sound, (row) => {
    const person = known.people.get(row.email);
    if (person && !keepOnlyChanges(row, person, known)) return;
    if (!person) {
      created += 1;
      // Most HR files have no role column, but do say who manages whom.
      row.role ??= managerEmails.has(row.email) ? 'manager' : 'employee';
    }
    const teamKey = row.team && nameKeyOf(row.team);
    if (teamKey && !known.teamIds.has(teamKey) && !newTeams.has(teamKey)) newTeams.set(teamKey, row.team);
    changes.push(row);
  });

  const outcome = {
    created,
    updated: changes.length - created,
    unchanged: sound.length - changes.length,
    newTeams: [...newTeams.values()],
    errors: rows.filter((row) => row.problem).map(({ row, problem }) => ({ row, message: problem })),
  };
  return { changes, outcome };
}
