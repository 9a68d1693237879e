// The caller's organisation: its settings, and how far its set-up has come.
import { settingsProblems, tidyName } from '#rules/people';
import { refuseProblems } from '../errors.js';
import { STATUS } from '../people/directory.js';
import { countOf } from '../people/lists.js';
import { dayIn } from '../time.js';

export const findOrganisation = ({ db, me }) =>
  db.selectFrom('organisations').selectAll().where('id', '=', me.orgId).executeTakeFirst();

async function countsOf({ db, me }) {
  const byStatus = await db
    .selectFrom('users')
    .select(({ fn }) => [STATUS.as('status'), fn.countAll().as('count')])
    .where('orgId', '=', me.orgId)
    .groupBy('status')
    .execute();
  const {
    uninvited = 0,
    invited = 0,
    signedIn = 0,
  } = Object.fromEntries(byStatus.map(({ status, count }) => [status, count]));
  const teams = await countOf(db.selectFrom('teams').where('orgId', '=', me.orgId));
  return { people: uninvited + invited + signedIn, uninvited, signedIn, teams };
}

export const describeOrganisation = async (context) => ({
  ...(await findOrganisation(context)),
  today: dayIn(context.me.orgTimezone, context.now),
  counts: await countsOf(context),
});

export async function editOrganisation(context) {
  const { db, me, body } = context;
  refuseProblems(settingsProblems(body));
  if (body.name || body.pointsPerXp) {
    await db
      .updateTable('organisations')
      .set({ name: body.name && tidyName(body.name), pointsPerXp: body.pointsPerXp })
      .where('id', '=', me.orgId)
      .execute();
  }
  return describeOrganisation(context);
}
