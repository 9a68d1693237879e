// Creates organisations, teams and people, with the rows that each must always have.
import { randomUUID } from 'node:crypto';
import { DEFAULT_XP_PER_POINT } from '#rules/xp';
import { preparedForRows, takeInserted } from '../database/prepared.js';
import { refusal } from '../errors.js';

// Names are sorted and searched by this copy, which both databases compare alike.
export const nameKeyOf = (name) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const USER_COLUMNS = [
  'id',
  'orgId',
  'email',
  'displayName',
  'nameKey',
  'role',
  'teamId',
  'managerId',
  'createdAt',
];

const insertUsers = preparedForRows(USER_COLUMNS, (db, rows) =>
  db
    .insertInto('users')
    .values(rows)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id'),
);

const insertStandings = preparedForRows(['userId'], (db, rows) => db.insertInto('standings').values(rows));

export const recordTeamMoves = preparedForRows(['userId', 'movedAt', 'teamId'], (db, rows) =>
  db
    .insertInto('teamMoves')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['userId', 'movedAt']).doUpdateSet(takeInserted(['teamId']))),
);

// Gives the rows that were added, which leaves out anyone whose email the server already has.
export async function addPeople({ db, now }, orgId, people) {
  const rows = people.map(
    ({ id = randomUUID(), email, displayName, role = 'employee', teamId = null, managerId = null }) => ({
      id,
      orgId,
      email,
      displayName,
      nameKey: nameKeyOf(displayName),
      role,
      teamId,
      managerId,
      createdAt: now,
    }),
  );
  const addedIds = new Set((await insertUsers(db, rows)).map(({ id }) => id));
  const added = rows.filter(({ id }) => addedIds.has(id));
  const moves = added.map(({ id, teamId }) => ({ userId: id, movedAt: now, teamId }));
  await insertStandings(db, moves);
  await recordTeamMoves(db, moves);
  return added;
}

// Gives undefined when the organisation already has a team of that name.
export const addTeam = (db, orgId, name) =>
  db
    .insertInto('teams')
    .values({ id: randomUUID(), orgId, name, nameKey: nameKeyOf(name) })
    .onConflict((conflict) => conflict.columns(['orgId', 'nameKey']).doNothing())
    .returning(['id', 'orgId', 'name'])
    .executeTakeFirst();

export async function addOrganisation({ db, now }, { name, timezone, admin, demo = 0 }) {
  const organisation = {
    id: randomUUID(),
    name,
    timezone,
    pointsPerXp: DEFAULT_XP_PER_POINT,
    demo,
    createdAt: now,
  };
  await db.insertInto('organisations').values(organisation).execute();
  const [added] = await addPeople({ db, now }, organisation.id, [{ ...admin, role: 'admin' }]);
  if (!added) throw refusal('already_exists', `${admin.email} already has an account on this server.`);
  return { ...organisation, admin: added };
}

export const hasOrganisation = async (db) =>
  Boolean(await db.selectFrom('organisations').select('id').limit(1).executeTakeFirst());
