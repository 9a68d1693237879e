// A challenge as it travels over HTTP.
import { z } from 'zod';
import { goalsOf, PARTS } from '#rules/challenges/parts';
import { partPercents } from '#rules/challenges/progress';
import { daysLeft, hasEnded, paceOf, PACES, phaseOf, PHASES, whatIsLeft } from '#rules/challenges/schedule';
import { instantAt } from '#rules/days';
import { dayIn } from '../time.js';
import { hasOrganiser, mayJoin, mayManage, mayReadAnswers } from './access.js';
import { eachPart, perPart } from './counted.js';

const mine = z.object({
  progress: z.int(),
  activeDays: z.int(),
  parts: perPart(z.int().nullable()).describe('Whole percents; null for a part that the challenge lacks'),
  done: perPart(z.int()).describe('Minutes, entries and tasks so far, which may pass the target'),
  left: z.array(
    z.object({ part: z.enum(PARTS), amount: z.int(), perDay: z.int().nullable(), text: z.string() }),
  ),
  pace: z.enum(PACES),
  private: z.boolean(),
  joinedAt: z.string(),
  finishSeen: z.boolean(),
});

export const challenge = z.object({
  id: z.string(),
  orgId: z.string(),
  title: z.string(),
  description: z.string(),
  scope: z.enum(['company', 'team']),
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  startsAt: z.string(),
  endsAt: z.string(),
  finalAt: z.string().describe('When the results stop being provisional'),
  daysLeft: z.int().describe('Counting today'),
  targets: z.object({ bodyMin: z.int(), mindMin: z.int(), spiritCount: z.int() }),
  taskCount: z.int(),
  status: z.enum(['draft', 'active', 'ended']),
  phase: z.enum(PHASES),
  createdBy: z.string(),
  organiserName: z.string().nullable().describe('Who reads task answers; null once admins have taken over'),
  canJoin: z.boolean(),
  canManage: z.boolean(),
  canReadAnswers: z.boolean(),
  mine: mine.nullable(),
});

export const todayOf = ({ me, now }) => dayIn(me.timezone, now);

export const phaseFor = (context, row) => phaseOf(row, todayOf(context), context.now);

function presentMine(row, today, days) {
  const goals = goalsOf(row);
  const done = eachPart((part) => row[part]);
  return {
    progress: row.progress,
    activeDays: row.activeDays,
    parts: partPercents(goals, done),
    done,
    left: whatIsLeft(goals, done, days),
    pace: paceOf(row, { goals, done, joinedDay: row.joinedDay }, today),
    private: Boolean(row.private),
    joinedAt: instantAt(row.joinedAt),
    finishSeen: Boolean(row.finishSeen),
  };
}

// `today` is the caller's.
export function presentChallenge({ me, now }, row, today) {
  const phase = phaseOf(row, today, now);
  const days = daysLeft(row, today);
  return {
    id: row.id,
    orgId: row.orgId,
    title: row.title,
    description: row.description,
    scope: row.scope,
    teamId: row.teamId,
    teamName: row.teamName,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    finalAt: instantAt(row.finalAt),
    daysLeft: days,
    targets: row.targets,
    taskCount: row.taskCount,
    status: hasEnded(phase) ? 'ended' : row.status,
    phase,
    createdBy: row.createdBy,
    organiserName: hasOrganiser(row) ? row.creatorName : null,
    canJoin: !row.joined && !hasEnded(phase) && mayJoin(row, me),
    canManage: mayManage(row, me),
    canReadAnswers: mayReadAnswers(row, me),
    mine: row.joined ? presentMine(row, today, days) : null,
  };
}
