// Saves a planned import, one transaction a slice. If it stops half way, importing again finishes it.
import { randomUUID } from 'node:crypto';
import { addPeople, addTeam, nameKeyOf, recordTeamMoves } from '../account/enrol.js';
import { prepared } from '../database/prepared.js';
import { refusal } from '../errors.js';
import { transact } from '../http/transact.js';
import { announceChange, lockStaff, requireAnAdmin } from '../people/guards.js';
import { inSlices } from './slices.js';

const EDITABLE = ['displayName', 'nameKey', 'role', 'teamId', 'managerId'];

// A null keeps the old value.
const updatePerson = prepared((db, person) =>
  db
    .updateTable('users')
    .set(({ fn }) =>
      Object.fromEntries(EDITABLE.map((column) => [column, fn.coalesce(person[column], column)])),
    )
    .where('id', '=', person.id),
);

const overtaken = () =>
  refusal(
    'edit_conflict',
    'Someone else changed your staff during the import. Import the file again to finish.',
  );

function saveSlices(context, items, save) {
  return inSlices(items, (slice) =>
    transact(context, async (inside) => {
      await lockStaff(inside);
      await save(inside, slice);
    }),
  );
}

async function saveTeams({ db, me }, names, teamIds) {
  for (const name of names) {
    const team = await addTeam(db, me.orgId, name);
    if (!team) throw overtaken();
    teamIds.set(nameKeyOf(name), team.id);
  }
}

async function savePeople(context, rows, { people, teamIds, newIds }) {
  const { db, me, now } = context;
  const idOf = (email) => people.get(email)?.id ?? newIds.get(email);
  const [newcomers, edited] = [[], []];
  for (const { email, displayName = null, role = null, team, managerEmail } of rows) {
    if (!idOf(email)) newIds.set(email, randomUUID());
    (people.has(email) ? edited : newcomers).push({
      id: idOf(email),
      email,
      displayName,
      nameKey: displayName && nameKeyOf(displayName),
      role,
      teamId: team ? teamIds.get(nameKeyOf(team)) : null,
      managerId: managerEmail ? idOf(managerEmail) : null,
    });
  }

  if ((await addPeople(context, me.orgId, newcomers)).length < newcomers.length) throw overtaken();
  for (const person of edited) await updatePerson(db, person);
  const moved = edited.filter(({ teamId }) => teamId);
  await recordTeamMoves(
    db,
    moved.map(({ id, teamId }) => ({ userId: id, movedAt: now, teamId })),
  );
  if (edited.some(({ email, role }) => role && people.get(email).role === 'admin'))
    await requireAnAdmin(context);
  announceChange(context);
}

export async function applyImport(context, { changes, outcome }, known) {
  await saveSlices(context, outcome.newTeams, (inside, names) => saveTeams(inside, names, known.teamIds));
  const directory = { ...known, newIds: new Map() };
  await saveSlices(context, changes, (inside, rows) => savePeople(inside, rows, directory));
}
