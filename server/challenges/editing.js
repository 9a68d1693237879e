// Creating, editing and deleting challenges.
import { randomUUID } from 'node:crypto';
import { challengeProblems, hasChanged, lockProblems, publishProblems } from '#rules/challenges/editor';
import { PROVISIONAL_HOURS } from '#rules/challenges/schedule';
import { addDays, HOUR_MS } from '#rules/days';
import { locking } from '../database/dialect.js';
import { refusal, refuseProblems } from '../errors.js';
import { replaceTasks, tasksOf } from '../tasks/tasks.js';
import { endOfDayIn, startOfDayIn } from '../time.js';
import { mayManage } from './access.js';
import { COUNTING_COLUMNS, participating, visibleChallenge, withTargets } from './rows.js';
import { phaseFor, todayOf } from './shapes.js';
import { challengeChanged, recount } from './totals.js';

const BLANK = {
  description: '',
  targets: { bodyMin: 0, mindMin: 0, spiritCount: 0 },
  tasks: [],
  status: 'draft',
};

function applyChanges({ me }, saved, changes) {
  const edited = { ...saved, ...changes, targets: { ...saved.targets, ...changes.targets } };
  const ownTeam = me.role === 'manager' ? me.teamId : null;
  return { ...edited, teamId: edited.scope === 'team' ? (edited.teamId ?? ownTeam) : null };
}

async function checkAudience({ db, me }, { scope, teamId }) {
  if (me.role === 'manager' && (scope !== 'team' || teamId !== me.teamId)) {
    throw refusal('forbidden', 'Managers can run challenges only for their own team.');
  }
  if (!teamId) return;
  const team = db.selectFrom('teams').select('id').where('id', '=', teamId).where('orgId', '=', me.orgId);
  if (!(await team.executeTakeFirst())) refuseProblems({ teamId: 'Choose a team of your organisation.' });
}

function columnsOf({ me }, { title, description, scope, teamId, startsAt, endsAt, status, targets, tasks }) {
  const opensAt = startOfDayIn(me.orgTimezone, startsAt);
  const finalAt = endOfDayIn(me.orgTimezone, endsAt) + PROVISIONAL_HOURS * HOUR_MS;
  const taskCount = tasks.length;
  return {
    title,
    description,
    scope,
    teamId,
    startsAt,
    endsAt,
    opensAt,
    finalAt,
    status,
    taskCount,
    ...targets,
  };
}

export async function createChallenge(context) {
  const { db, me, now, body } = context;
  const challenge = applyChanges(context, BLANK, body);
  await checkAudience(context, challenge);
  refuseProblems(challengeProblems(challenge));

  const id = randomUUID();
  await db
    .insertInto('challenges')
    .values({ id, orgId: me.orgId, createdBy: me.id, createdAt: now, ...columnsOf(context, challenge) })
    .execute();
  await replaceTasks(db, id, challenge.tasks);
  return id;
}

export async function managedChallenge(context) {
  const row = await visibleChallenge(context, context.params.id);
  if (!mayManage(row, context.me)) throw refusal('forbidden', 'Only its organiser or an admin can do this.');
  return row;
}

async function lockManaged(context) {
  const { db, params } = context;
  await locking(db, db.selectFrom('challenges').select('id').where('id', '=', params.id)).execute();
  return managedChallenge(context);
}

const participantsOf = (db, { id }) =>
  db.selectFrom('participations').select('userId').where('challengeId', '=', id).limit(1);

// Someone east of the organisation starts earlier, so an answered task locks the challenge too.
export async function isLocked({ db, now }, challenge) {
  const started = now >= challenge.opensAt;
  const committed = participantsOf(db, challenge).where((eb) =>
    eb.or([eb('tasks', '>', 0), ...(started ? [eb('joined', '=', 1)] : [])]),
  );
  return Boolean(await committed.executeTakeFirst());
}

async function checkStatus(context, saved, edited) {
  if (edited.status === 'active') {
    const isNewEnd = saved.status === 'draft' || edited.endsAt < saved.endsAt;
    if (isNewEnd) refuseProblems(publishProblems(edited, todayOf(context)));
  } else if (await participantsOf(context.db, saved).executeTakeFirst()) {
    refuseProblems({ status: 'People have joined, so this cannot go back to being a draft.' }, 'locked');
  }
}

// Only people with an activity on or after the first affected day can have different totals.
async function recountFrom(context, challengeId, firstDay) {
  const rows = await participating(context.db)
    .select(COUNTING_COLUMNS)
    .where('challengeId', '=', challengeId)
    .where('joined', '=', 1)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('activities')
          .select('activities.id')
          .whereRef('activities.userId', '=', 'participations.userId')
          .where('day', '>=', firstDay),
      ),
    )
    .execute();
  for (const row of rows) await recount(context, withTargets(row));
}

async function applyNewRules(context, saved, edited, locked) {
  const { db } = context;
  const revision = saved.revision + 1;
  await db.updateTable('challenges').set({ revision }).where('id', '=', saved.id).execute();
  // This waits for saves under way, and makes later ones wait for the recount.
  await db
    .updateTable('participations')
    .set({ countedRevision: revision })
    .where('challengeId', '=', saved.id)
    .execute();
  const firstDay = locked ? addDays(saved.endsAt, 1) : [saved.startsAt, edited.startsAt].sort()[0];
  await recountFrom(context, saved.id, firstDay);
}

// Before its start a challenge can pass to one team, and whoever joined from outside that team goes.
const dropOutsiders = (db, { id, teamId }) =>
  db
    .updateTable('participations')
    .set({ joined: 0 })
    .where('challengeId', '=', id)
    .where('userId', 'not in', db.selectFrom('users').select('id').where('teamId', '=', teamId))
    .execute();

export async function editChallenge(context) {
  const { db, body, publish } = context;
  const row = await lockManaged(context);
  if (phaseFor(context, row) === 'final')
    throw refusal('locked', 'The results are final, so nothing can change.');
  const saved = { ...row, tasks: await tasksOf(context, row.id) };
  const edited = applyChanges(context, saved, body);
  const changed = (...fields) => fields.some((field) => hasChanged(field, saved, edited));

  if (changed('scope', 'teamId')) await checkAudience(context, edited);
  const locked = await isLocked(context, saved);
  if (locked) refuseProblems(lockProblems(saved, edited), 'locked');
  refuseProblems(challengeProblems(edited));
  await checkStatus(context, saved, edited);

  await db.updateTable('challenges').set(columnsOf(context, edited)).where('id', '=', row.id).execute();
  if (changed('teamId') && edited.teamId) await dropOutsiders(db, edited);
  if (changed('tasks')) await replaceTasks(db, row.id, edited.tasks);
  if (changed('startsAt', 'endsAt', 'targets', 'tasks')) await applyNewRules(context, saved, edited, locked);
  publish(challengeChanged(row));
  return row.id;
}

export async function deleteDraft(context) {
  const { db, publish } = context;
  const row = await lockManaged(context);
  if (row.status !== 'draft') throw refusal('locked', 'Only a draft can be deleted.');
  await replaceTasks(db, row.id, []);
  await db.deleteFrom('challenges').where('id', '=', row.id).execute();
  publish(challengeChanged(row));
}
