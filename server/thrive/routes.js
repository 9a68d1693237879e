// Thrive sessions: one-to-ones between a manager and a direct report, which nobody else can see.
import { z } from 'zod';
import { MANAGING_ROLES } from '#rules/roles';
import { THRIVE_LIMITS } from '#rules/thrive';
import { page, pageQuery } from '../http/paging.js';
import { id, idParams, instant, text } from '../http/shapes.js';
import { editSession, scheduleSession } from './changes.js';
import { listDirectReports, listSessions, readSession } from './reading.js';

const status = z.enum(['scheduled', 'done', 'cancelled']);

const summary = z.object({
  id: z.string(),
  managerId: z.string(),
  managerName: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  scheduledAt: z.string(),
  status,
});

const session = summary.extend({
  agenda: z.array(z.string()),
  sharedNotes: z.string(),
  actions: z.array(z.string()),
  privateNotes: z.object({}).catchall(z.string()).describe("By writer's id; only ever the caller's own"),
});

const items = z.array(text(THRIVE_LIMITS.itemCharacters).min(1, "can't be empty")).max(THRIVE_LIMITS.items);
const listChange = z.object({ add: items.optional(), remove: items.optional() });
const note = text(THRIVE_LIMITS.noteCharacters);
const noteEdit = z.object({ text: note, was: note.describe('The saved text from which this edit began') });

export default [
  {
    method: 'GET',
    url: '/direct-reports',
    summary: "The caller's direct reports, in name order",
    access: MANAGING_ROLES,
    query: z.object(pageQuery(50)),
    response: page(z.object({ id: z.string(), displayName: z.string() })),
    handler: listDirectReports,
  },
  {
    method: 'GET',
    url: '/thrive-sessions',
    summary: "The caller's upcoming sessions, soonest first, or past ones, latest first",
    query: z.object({ ...pageQuery(25), filter: z.enum(['upcoming', 'past']).default('upcoming') }),
    response: page(summary),
    handler: listSessions,
  },
  {
    method: 'POST',
    url: '/thrive-sessions',
    summary: 'Schedule a session with a direct report',
    access: MANAGING_ROLES,
    body: z.object({ employeeId: id, scheduledAt: instant, agenda: items.default([]) }),
    response: session,
    handler: scheduleSession,
    present: readSession,
  },
  {
    method: 'GET',
    url: '/thrive-sessions/:id',
    summary: "One session, with the caller's private notes",
    params: idParams,
    response: session,
    handler: (context) => readSession(context, context.params.id),
  },
  {
    method: 'PATCH',
    url: '/thrive-sessions/:id',
    summary: 'Edit a session. A note that has changed since `was` is refused with edit_conflict',
    params: idParams,
    body: z
      .object({
        agenda: listChange,
        sharedNotes: noteEdit,
        privateNotes: noteEdit,
        actions: listChange,
        scheduledAt: instant,
        status,
      })
      .partial(),
    response: session,
    handler: editSession,
    present: readSession,
  },
];
