// The private journal.
import { sql } from 'kysely';
import { z } from 'zod';
import { instantAt } from '#rules/days';
import { GRATITUDES } from '#rules/journal';
import { LIMITS } from '#rules/limits';
import { activity } from '../activities/shapes.js';
import { found } from '../errors.js';
import { page, pageQuery, readCursor, toPage } from '../http/paging.js';
import { day, id, idParams, text } from '../http/shapes.js';
import { outcome, withProfile } from '../ledger/outcome.js';
import { deleteEntry, entriesOf, eraseText, findEntry, saveEntry } from './entries.js';

const entry = z.object({
  id: z.string(),
  userId: z.string(),
  date: z.string(),
  gratitudes: z.array(z.string()),
  reflection: z.string(),
  updatedAt: z.string(),
});

const writing = text(LIMITS.journalCharacters);
const cursorKey = z.tuple([day, z.int(), id]);

const presentEntry = (row) => ({
  ...row,
  gratitudes: JSON.parse(row.gratitudes),
  updatedAt: instantAt(row.updatedAt),
});

async function listEntries(context) {
  const { cursor, limit } = context.query;
  const before = readCursor(cursor, cursorKey);
  const rows = await entriesOf(context)
    .$if(Boolean(before), (query) => query.where(sql`("date", "createdAt", "id") < (${sql.join(before)})`))
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, { keyOf: (row) => [row.date, row.createdAt, row.id], present: presentEntry });
}

export default [
  {
    method: 'POST',
    url: '/journal',
    summary: 'Write a journal entry. The same id again edits it',
    body: z.object({
      id,
      date: day,
      gratitudes: z.array(writing).max(GRATITUDES).default([]),
      reflection: writing.default(''),
    }),
    response: outcome.extend({ activity, entry: entry.nullable() }),
    handler: saveEntry,
    // The text is read here, so that it never enters a receipt. It may have been deleted since.
    async present(context, result) {
      const row = await findEntry(context, context.body.id);
      return withProfile(context, { ...result, entry: row ? presentEntry(row) : null });
    },
  },
  {
    method: 'GET',
    url: '/journal',
    summary: "The caller's journal, newest first",
    query: z.object(pageQuery(25)),
    response: page(entry),
    handler: listEntries,
  },
  {
    method: 'GET',
    url: '/journal/:id',
    summary: 'One journal entry',
    params: idParams,
    response: entry,
    handler: async (context) => presentEntry(found(await findEntry(context, context.params.id))),
  },
  {
    method: 'DELETE',
    url: '/journal/:id',
    summary: 'Delete a journal entry, and take back its XP and points',
    params: idParams,
    response: outcome.extend({ activity }),
    handler: deleteEntry,
    present: withProfile,
  },
  {
    method: 'DELETE',
    url: '/journal/:id/text',
    summary: "Erase an entry's words and keep its XP",
    params: idParams,
    handler: eraseText,
  },
];
