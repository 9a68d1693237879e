// Admins import their staff from an HR system's file.
import { z } from 'zod';
import { LIMITS } from '#rules/limits';
import { oneAtATime } from '#rules/oneAtATime';
import { perServer } from '../perServer.js';
import { applyImport } from './apply.js';
import { loadKnown } from './known.js';
import { planImport } from './plan.js';
import { readStaffFile } from './readStaffFile.js';

// Imports take turns, which bounds memory and makes a file that is sent twice change nothing the second time.
const turnsOf = perServer(oneAtATime);

async function importStaff(context) {
  const { headings, rows } = await readStaffFile(context.body);
  const known = await loadKnown(context, rows);
  const plan = await planImport(rows, known, context.me.id);
  if (!context.query.preview) await applyImport(context, plan, known);
  return { ...plan.outcome, headings };
}

export default [
  {
    method: 'POST',
    url: '/users/import',
    summary: 'Add and update people from a CSV file; `preview=true` changes nothing',
    access: ['admin'],
    accepts: 'text/csv',
    bodyLimit: LIMITS.staffFileBytes,
    transaction: false,
    query: z.object({ preview: z.stringbool().default(false) }),
    response: z.object({
      created: z.number(),
      updated: z.number(),
      unchanged: z.number(),
      newTeams: z.array(z.string()),
      headings: z.array(z.string()),
      errors: z.array(z.object({ row: z.number(), message: z.string() })),
    }),
    handler: (context) => turnsOf(context.server)(() => importStaff(context)),
  },
];
