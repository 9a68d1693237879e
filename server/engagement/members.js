// Who a team's figures are about. What someone logs stays with the team that they were in at the time,
// because figures that it followed would jump by exactly one person's amount at every move or deactivation.
import { sql } from 'kysely';
import { daysBetween } from '#rules/days';
import { dayIn } from '../time.js';

// Each spell that someone other than the viewer has spent in the team. `endedAt` is null while it lasts.
const spellsIn = ({ db, me }, teamId) =>
  db
    .selectFrom('teamMoves as move')
    .innerJoin('users', 'users.id', 'move.userId')
    .select(['move.userId', 'move.movedAt', 'users.deactivatedAt'])
    .select((eb) =>
      eb
        .selectFrom('teamMoves as next')
        .select(eb.fn.min('next.movedAt').as('first'))
        .whereRef('next.userId', '=', 'move.userId')
        .whereRef('next.movedAt', '>', 'move.movedAt')
        .as('endedAt'),
    )
    .where('users.orgId', '=', me.orgId)
    .where('move.teamId', '=', teamId)
    .where('move.userId', '!=', me.id);

const SPELL = ['spell.userId', 'movedAt', 'spell.endedAt', 'deactivatedAt'];

const loggedInSpells = (context, teamId, { weekStart, monthStart }) =>
  context.db
    .selectFrom(spellsIn(context, teamId).as('spell'))
    .leftJoin('activities', (join) =>
      join
        .onRef('activities.userId', '=', 'spell.userId')
        .on('day', '>=', monthStart)
        .on('deletedAt', 'is', null)
        .on('skipped', 'is', null)
        .onRef('receivedAt', '>=', 'movedAt')
        .on(sql`("spell"."endedAt" is null or "receivedAt" < "spell"."endedAt")`),
    )
    .select(SPELL)
    .select([
      sql`count(case when "day" >= ${weekStart} then 1 end)`.as('inWeek'),
      sql`count("day")`.as('inMonth'),
      sql`count(case when "typeId" = 'daily-question' then 1 end)`.as('answers'),
    ])
    .groupBy(SPELL)
    .orderBy('movedAt')
    .execute();

// Everyone who has been in the team since `monthStart`, with what they logged there, their `lastDay` in it,
// and the number of `days` that they spent in it.
export async function membersOf(context, teamId, period) {
  const { me, now } = context;
  const members = new Map();
  for (const spell of await loggedInSpells(context, teamId, period)) {
    const isCurrent = spell.endedAt === null && spell.deactivatedAt === null;
    const firstDay = dayIn(me.orgTimezone, spell.movedAt);
    const lastDay = dayIn(me.orgTimezone, Math.min(spell.endedAt ?? now, spell.deactivatedAt ?? now));
    // A spell that was undone on its first day was a slip, which shouldn't dilute a month of figures.
    if (!isCurrent && (lastDay <= firstDay || lastDay < period.monthStart)) continue;

    const earlier = members.get(spell.userId) ?? { inWeek: 0, inMonth: 0, answers: 0, days: 0 };
    const from = firstDay > period.monthStart ? firstDay : period.monthStart;
    members.set(spell.userId, {
      isCurrent,
      lastDay,
      days: earlier.days + daysBetween(from, lastDay) + (earlier.lastDay === from ? 0 : 1),
      inWeek: earlier.inWeek + spell.inWeek,
      inMonth: earlier.inMonth + spell.inMonth,
      answers: earlier.answers + spell.answers,
    });
  }
  return [...members.values()];
}
