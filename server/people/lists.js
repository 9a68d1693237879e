// Searching and paging, for the lists of people and teams, which are both in name order.
import { sql } from 'kysely';
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { nameKeyOf } from '../account/enrol.js';
import { pageQuery, readCursor, toPage } from '../http/paging.js';
import { id, text } from '../http/shapes.js';

const cursorKey = z.tuple([text(2000), id]);

export const listQuery = z.object({ ...pageQuery(50), search: text(LIMITS.nameCharacters * 2).default('') });

// Keeps the rows in which every word of the search is part of one of the lower-cased columns.
export function matching(select, search, columns) {
  const patterns = nameKeyOf(search)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => `%${word.replace(/[!%_]/g, '!$&')}%`);
  return patterns.reduce(
    (narrowed, pattern) =>
      narrowed.where((eb) =>
        eb.or(columns.map((column) => sql`${sql.ref(column)} like ${pattern} escape '!'`)),
      ),
    select,
  );
}

// Orders by name, starting after the row whose [nameKey, id] is `key`.
export function inNameOrder(select, table, key) {
  const [name, rowId] = [`${table}.nameKey`, `${table}.id`];
  const ordered = select.select(name).orderBy(name).orderBy(rowId);
  return key ? ordered.where((eb) => eb(eb.refTuple(name, rowId), '>', eb.tuple(...key))) : ordered;
}

export const keyInNameOrder = (row) => [row.nameKey, row.id];

export async function pageByName(select, table, { cursor, limit }, present) {
  const rows = await inNameOrder(select, table, readCursor(cursor, cursorKey))
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, { keyOf: keyInNameOrder, present });
}

export const countOf = async (select) =>
  (
    await select
      .clearSelect()
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirst()
  ).count;
