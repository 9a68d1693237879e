// Who is on a challenge's board and for which team, and fixing that for good when the results become final.
import { sql } from 'kysely';
import { transact } from '../http/transact.js';
import { challengeChanged } from './totals.js';

// SQL over a participations row. A person counts for their team at the start, or at joining if later.
export const countingTeam = (opensAt) => sql`case
  when "participations"."joinedAt" >= ${opensAt} then "participations"."teamAtJoin"
  else (
    select "teamId" from "teamMoves"
    where "teamMoves"."userId" = "participations"."userId" and "movedAt" <= ${opensAt}
    order by "movedAt" desc limit 1
  ) end`;

export const takesPartOpenly = sql`"participations"."joined" = 1 and "participations"."private" = 0`;

export const isDue = (challenge, now) => challenge.status === 'active' && now >= challenge.finalAt;

// Totals stop moving at `finalAt` by themselves. This stores what could still drift: the people and teams.
// The conditional update lets only one of several processes do it.
async function storeResults({ db, now, publish }, id) {
  const challenge = await db
    .updateTable('challenges')
    .set({ status: 'ended' })
    .where('id', '=', id)
    .where('status', '=', 'active')
    .where('finalAt', '<=', now)
    .returning(['id', 'orgId', 'opensAt'])
    .executeTakeFirst();
  if (!challenge) return;

  const team = countingTeam(challenge.opensAt);
  const active = sql`(select "active" from "users" where "users"."id" = "participations"."userId")`;
  await db
    .updateTable('participations')
    .set({
      final: 1,
      finalOnBoard: sql`case when ${takesPartOpenly} then ${active} else 0 end`,
      finalTeamId: team,
      finalTeamName: sql`(select "name" from "teams" where "teams"."id" = ${team})`,
    })
    .where('challengeId', '=', id)
    .execute();
  publish(challengeChanged(challenge));
}

// For reads, outside any transaction.
export const storeResultsIfDue = (context, challenge) =>
  isDue(challenge, context.now) && transact(context, (inside) => storeResults(inside, challenge.id));

// For a write that is about to change people or teams, which must not reach results that are already final.
export async function storeDueResults(context) {
  const due = await context.db
    .selectFrom('challenges')
    .select('id')
    .where('orgId', '=', context.me.orgId)
    .where('status', '=', 'active')
    .where('finalAt', '<=', context.now)
    .orderBy('id')
    .execute();
  for (const { id } of due) await storeResults(context, id);
}
