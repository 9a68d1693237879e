// Adds and edits one person.
import { nameFromEmail, normalEmail, personProblems, tidyName } from '#rules/people';
import { addPeople, nameKeyOf, recordTeamMoves } from '../account/enrol.js';
import { endSessions } from '../auth/sessions.js';
import { found, refuseProblems } from '../errors.js';
import { lockStanding } from '../ledger/standings.js';
import { rejectPendingRedemptions } from '../rewards/redemptions.js';
import { findPerson } from './directory.js';
import { announceChange, lockStaff, requireAnAdmin } from './guards.js';
import { findTeam } from './teams.js';

const refuseTakenEmail = () =>
  refuseProblems({ email: 'Someone already has an account with this email.' }, 'already_exists');

function checkedFields({ email, displayName, ...others }) {
  refuseProblems(personProblems({ email, displayName }));
  return { ...others, email: email && normalEmail(email), displayName: displayName && tidyName(displayName) };
}

// True when `personId` is `startId` or anywhere above them.
const isAtOrAbove = (db, personId, startId) =>
  db
    .withRecursive('line', (cte) =>
      cte
        .selectFrom('users')
        .select(['id', 'managerId'])
        .where('id', '=', startId)
        .union(
          cte
            .selectFrom('users')
            .innerJoin('line', 'line.managerId', 'users.id')
            .select(['users.id', 'users.managerId']),
        ),
    )
    .selectFrom('line')
    .select('id')
    .where('id', '=', personId)
    .executeTakeFirst();

async function managerProblem(context, managerId, personId) {
  const manager = await findPerson(context, managerId);
  if (!manager) return 'Choose a manager from your organisation.';
  if (!manager.active) return `${manager.displayName} is deactivated.`;
  if (managerId === personId) return 'Nobody can be their own manager.';
  if (personId && (await isAtOrAbove(context.db, personId, managerId))) {
    return `${manager.displayName} reports to this person, directly or through others.`;
  }
  return null;
}

async function checkPlace(context, { teamId, managerId }, personId) {
  if (teamId && !(await findTeam(context, teamId)))
    refuseProblems({ teamId: 'Choose a team from your organisation.' });
  const badManager = managerId && (await managerProblem(context, managerId, personId));
  if (badManager) refuseProblems({ managerId: badManager });
}

export async function createPerson(context) {
  const fields = checkedFields(context.body);
  await lockStaff(context);
  await checkPlace(context, fields);
  const displayName = fields.displayName ?? nameFromEmail(fields.email);
  const [added] = await addPeople(context, context.me.orgId, [{ ...fields, displayName }]);
  if (!added) refuseTakenEmail();
  announceChange(context);
  return findPerson(context, added.id);
}

// Whoever reads mail at the new address could sign in and read the account's journal.
async function checkNewEmail({ db }, person, email) {
  if (person.hasSignedIn) {
    refuseProblems({ email: "The email can't change once its owner has signed in." }, 'locked');
  }
  if (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
    refuseTakenEmail();
}

const columnsFor = ({ active, ...changes }, now) => ({
  ...changes,
  ...(changes.displayName && { nameKey: nameKeyOf(changes.displayName) }),
  ...(changes.email && { invitedAt: null }),
  ...(active !== undefined && { active: Number(active), deactivatedAt: active ? null : now }),
});

export async function editPerson(context) {
  const { db, now, params } = context;
  const fields = checkedFields(context.body);
  await lockStaff(context);
  // Held so that they can't sign in or redeem between the checks and the change.
  await lockStanding(db, params.id);
  const person = found(await findPerson(context, params.id));
  const changes = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== undefined && value !== person[field]),
  );
  if (Object.keys(changes).length === 0) return person;

  await checkPlace(context, changes, person.id);
  if (changes.email) await checkNewEmail(context, person, changes.email);
  await db.updateTable('users').set(columnsFor(changes, now)).where('id', '=', person.id).execute();
  if (person.role === 'admin') await requireAnAdmin(context);

  if ('teamId' in changes)
    await recordTeamMoves(db, [{ userId: person.id, movedAt: now, teamId: changes.teamId }]);
  // A code mailed to the old address must not open the account.
  if (changes.email || changes.active === false) await endSessions(context, person.id);
  if (changes.active === false) await rejectPendingRedemptions(context, person.id);
  announceChange(context);
  return findPerson(context, person.id);
}
