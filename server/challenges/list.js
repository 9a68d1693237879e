// The lists of challenges that a person can ask for.
import { sql } from 'kysely';
import { z } from 'zod';
import { prepared } from '../database/prepared.js';
import { readCursor, toPage } from '../http/paging.js';
import { day, id } from '../http/shapes.js';
import { storeResultsIfDue } from './results.js';
import { challengesFor, participating, withEverything, withTargets } from './rows.js';
import { presentChallenge, todayOf } from './shapes.js';

const cursorKey = z.tuple([day, id]);
const DIRECTIONS = {
  asc: { beyond: sql`>`, start: ['', ''] },
  desc: { beyond: sql`<`, start: ['9999', ''] },
};

// These conditions are access.js's, as SQL.
const published = sql`"challenges"."status" <> 'draft'`;
const joined = sql`coalesce("participations"."joined", 0) = 1`;
const forMe = (me) =>
  sql`(${published} and ("challenges"."scope" = 'company' or "challenges"."teamId" = ${me.teamId}))`;
const runByMe = (me) => sql`(${me.role} = 'admin' or "challenges"."createdBy" = ${me.userId})`;
const visible = (me) => sql`(${joined} or ${forMe(me)} or ${runByMe(me)})`;

const inCompany = (db, me) => challengesFor(db, me.userId).where('challenges.orgId', '=', me.orgId);

function listOf(direction, build) {
  const { beyond, start } = DIRECTIONS[direction];
  const select = prepared((db, values) =>
    withEverything(build(db, values))
      .where(sql`("challenges"."endsAt", "challenges"."id") ${beyond} (${values.endsAt}, ${values.id})`)
      .orderBy('challenges.endsAt', direction)
      .orderBy('challenges.id', direction)
      .limit(values.limit),
  );
  return { select, start };
}

const LISTS = {
  all: listOf('desc', (db, me) => inCompany(db, me).where(visible(me))),
  joined: listOf('asc', (db, me) =>
    participating(db)
      .where('participations.userId', '=', me.userId)
      .where('participations.final', '=', 0)
      .where(joined)
      .where('challenges.endsAt', '>=', me.today),
  ),
  available: listOf('asc', (db, me) =>
    inCompany(db, me)
      .where('challenges.endsAt', '>=', me.today)
      .where(forMe(me))
      .where(sql`not ${joined}`),
  ),
  ended: listOf('desc', (db, me) =>
    inCompany(db, me).where('challenges.endsAt', '<', me.today).where(published).where(visible(me)),
  ),
  organised: listOf('desc', (db, me) => inCompany(db, me).where(runByMe(me))),
};

export const FILTERS = Object.keys(LISTS);

export async function listChallenges(context, { filter, cursor, limit }) {
  const { id: userId, orgId, teamId, role } = context.me;
  const { select, start } = LISTS[filter];
  const [endsAt, lastId] = readCursor(cursor, cursorKey) ?? start;
  const today = todayOf(context);
  const rows = await select(context.db, {
    userId,
    orgId,
    teamId,
    role,
    today,
    endsAt,
    id: lastId,
    limit: limit + 1,
  });
  for (const row of rows) await storeResultsIfDue(context, row);
  return toPage(rows, limit, {
    keyOf: (row) => [row.endsAt, row.id],
    present: (row) => presentChallenge(context, withTargets(row), today),
  });
}
