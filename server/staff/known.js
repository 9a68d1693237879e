// What the database already holds of the people and teams that a staff file may name.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inNameOrder, keyInNameOrder } from '../people/lists.js';
import { inSlices, SLICE_ROWS } from './slices.js';

async function forEachInOrganisation({ db, me }, table, select, visit) {
  const all = select(db.selectFrom(table)).where(`${table}.orgId`, '=', me.orgId);
  let key;
  do {
    const rows = await inNameOrder(all, table, key).limit(SLICE_ROWS).execute();
    rows.forEach(visit);
    key = rows.length === SLICE_ROWS && keyInNameOrder(rows.at(-1));
    await letOthersRun();
  } while (key);
}

const selectPeople = (users) =>
  users
    .leftJoin('users as managers', 'managers.id', 'users.managerId')
    .select(['users.id', 'users.email', 'users.displayName', 'users.role', 'users.teamId', 'users.active'])
    .select('managers.email as managerEmail');

// Gives people by email, team ids by name key, and the file's emails that other organisations have.
export async function loadKnown(context, rows) {
  const [people, teamIds, takenElsewhere] = [new Map(), new Map(), new Set()];
  await forEachInOrganisation(context, 'users', selectPeople, (person) => people.set(person.email, person));
  await forEachInOrganisation(
    context,
    'teams',
    (teams) => teams.select('id'),
    (team) => teamIds.set(team.nameKey, team.id),
  );

  await inSlices(rows, async (slice) => {
    const emails = slice.filter((row) => !row.problem && !people.has(row.email)).map((row) => row.email);
    if (emails.length === 0) return;
    const taken = await context.db.selectFrom('users').select('email').where('email', 'in', emails).execute();
    taken.forEach(({ email }) => takenElsewhere.add(email));
  });
  return { people, teamIds, takenElsewhere };
}
