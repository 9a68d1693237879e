// The programme report. Figures by team are worked out once, when a month is final, and then stored:
// two versions of one month, from before and after a move or a late upload, could be subtracted.
import { sql } from 'kysely';
import { addDays, firstDayOf, monthAfter, monthOf } from '#rules/days';
import { findOrganisation } from '../organisation/organisation.js';
import { dayIn, startOfDayIn } from '../time.js';
import { isLargeEnough, showableRows, sumOf } from './groups.js';

const DAYS_FOR_LATE_UPLOADS = 3;

// Everyone who had an account during the month, by the team that they were in at its end.
function groupsIn({ db, me }, month) {
  const [start, end] = [month, monthAfter(month)].map((each) =>
    startOfDayIn(me.orgTimezone, firstDayOf(each)),
  );
  const people = db
    .selectFrom('users')
    .leftJoin('months', (join) =>
      join
        .on('months.orgId', '=', me.orgId)
        .on('months.month', '=', month)
        .onRef('months.userId', '=', 'users.id'),
    )
    .select(['months.activities', 'months.answers', 'months.bodyMinutes'])
    .select((eb) =>
      eb
        .selectFrom('teamMoves')
        .select('teamMoves.teamId')
        .whereRef('teamMoves.userId', '=', 'users.id')
        .where('teamMoves.movedAt', '<', end)
        .orderBy('teamMoves.movedAt', 'desc')
        .limit(1)
        .as('teamId'),
    )
    .where('users.orgId', '=', me.orgId)
    .where('users.createdAt', '<', end)
    .where((eb) => eb.or([eb('users.active', '=', 1), eb('users.deactivatedAt', '>=', start)]));

  return db
    .selectFrom(people.as('people'))
    .leftJoin('teams', 'teams.id', 'people.teamId')
    .select([
      'teams.name as team',
      sql`count(*)`.as('people'),
      sql`count(case when activities + answers > 0 then 1 end)`.as('participants'),
      sql`coalesce(sum(activities), 0)`.as('activities'),
      sql`coalesce(sum(${sql.ref('bodyMinutes')}), 0)`.as('activeMinutes'),
    ])
    .groupBy('teams.name')
    .execute();
}

async function finalRows(context, month) {
  const { db, me, server } = context;
  const stored = () =>
    db
      .selectFrom('reportMonths')
      .select('teams')
      .where('orgId', '=', me.orgId)
      .where('month', '=', month)
      .executeTakeFirst();
  if (!(await stored())) {
    const teams = JSON.stringify(showableRows(await groupsIn(context, month)));
    await server.database.write((inside) =>
      inside
        .insertInto('reportMonths')
        .values({ orgId: me.orgId, month, teams })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
  return JSON.parse((await stored()).teams);
}

const withPercent = (group) => ({
  ...group,
  participationPercent: Math.round((100 * group.participants) / group.people),
});

async function reportMonth(context, month, today) {
  const finalOn = addDays(firstDayOf(monthAfter(month)), DAYS_FOR_LATE_UPLOADS);
  const final = today >= finalOn;
  const rows = final ? await finalRows(context, month) : [];
  const total = sumOf(final ? rows : await groupsIn(context, month));
  const restName = rows.length > 1 ? 'Everyone else' : 'All teams together';
  return {
    month,
    final,
    finalOn,
    total: isLargeEnough(total) ? withPercent(total) : null,
    teams: rows.map((row) => withPercent({ ...row, team: row.team ?? restName })),
  };
}

// Every month since the organisation was created, newest first.
export async function programmeReport(context) {
  const { me, now } = context;
  const today = dayIn(me.orgTimezone, now);
  const { createdAt } = await findOrganisation(context);
  const months = [];
  for (
    let month = monthOf(dayIn(me.orgTimezone, createdAt));
    month <= monthOf(today);
    month = monthAfter(month)
  ) {
    months.unshift(await reportMonth(context, month, today));
  }
  return { months };
}
