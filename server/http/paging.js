// Lists that are read a page at a time, from the sort key of the last row seen.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { refuseProblems } from '../errors.js';
import { text } from './shapes.js';

export const pageQuery = (usualRows) => ({
  cursor: text(2000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pageRows, `can be ${LIMITS.pageRows} rows at most`)
    .default(usualRows),
});

export const page = (item) => z.object({ items: z.array(item), next: z.string().nullable() });

// Gives the sort key inside a cursor, checked against `keyShape`, or undefined for the first page.
export function readCursor(cursor, keyShape) {
  if (!cursor) return undefined;
  try {
    return keyShape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return refuseProblems({ cursor: 'cursor must be the "next" value of an earlier page.' });
  }
}

// `rows` holds up to `limit + 1` rows: the extra one shows that there is another page.
export function toPage(rows, limit, { keyOf, present = (row) => row }) {
  const shown = rows.slice(0, limit);
  const next =
    rows.length > limit ? Buffer.from(JSON.stringify(keyOf(shown.at(-1)))).toString('base64url') : null;
  return { items: shown.map((row) => present(row)), next };
}
