// A team's engagement. The viewer is left out throughout, since they could subtract themself.
import { sql } from 'kysely';
import { addDays, daysBetween } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { closesAt } from '../questions/answers.js';
import { dayIn } from '../time.js';

const SUPPRESSED = {
  activePercent: null,
  activitiesPerPerson7: null,
  activitiesPerPerson30: null,
  responseRate: null,
  averageScore: null,
};

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const percent = (part, whole) => Math.round((100 * part) / whole);
const mean = (total, count) => Math.round((10 * total) / count) / 10;

function membersOf({ db, me }, teamId, { weekStart, monthStart }) {
  const logged = sql`${sql.ref('days.activities')} + ${sql.ref('days.answers')}`;
  return db
    .selectFrom('users')
    .leftJoin('days', (join) => join.onRef('days.userId', '=', 'users.id').on('days.day', '>=', monthStart))
    .select([
      'users.createdAt',
      sql`coalesce(sum(case when ${sql.ref('days.day')} >= ${weekStart} then ${logged} end), 0)`.as('inWeek'),
      sql`coalesce(sum(${logged}), 0)`.as('inMonth'),
      sql`coalesce(sum(${sql.ref('days.answers')}), 0)`.as('answers'),
    ])
    .where('users.teamId', '=', teamId)
    .where('users.active', '=', 1)
    .where('users.id', '!=', me.id)
    .groupBy(['users.id', 'users.createdAt'])
    .execute();
}

// Only closed days count: a live average that moves would give away the answer that moved it.
async function averageScore({ db, me, now }, teamId, from) {
  const days = await db
    .selectFrom('questions')
    .innerJoin('answers', 'answers.questionId', 'questions.id')
    .select(({ fn }) => [
      'questions.date',
      fn.count('answers.score').as('count'),
      fn.sum('answers.score').as('total'),
    ])
    .where('questions.orgId', '=', me.orgId)
    .where('questions.date', '>=', from)
    .where('answers.teamId', '=', teamId)
    .where('answers.userId', '!=', me.id)
    .groupBy('questions.date')
    .execute();
  const usable = days.filter(
    ({ date, count }) => count >= LIMITS.smallestGroup && now >= closesAt(me.orgTimezone, date),
  );
  if (usable.length === 0) return null;
  return mean(
    sum(usable, (day) => day.total),
    sum(usable, (day) => day.count),
  );
}

export async function engagementOf(context, teamId) {
  const { me, now } = context;
  const today = dayIn(me.orgTimezone, now);
  const [weekStart, monthStart] = [addDays(today, -6), addDays(today, -29)];
  const members = await membersOf(context, teamId, { weekStart, monthStart });
  const people = members.length;
  if (people < LIMITS.smallestGroup) return { people, ...SUPPRESSED };

  // Nobody has missed the questions from before they were added.
  const questionsAsked = ({ createdAt, answers }) =>
    Math.max(answers, Math.min(30, daysBetween(dayIn(me.orgTimezone, createdAt), today) + 1));
  return {
    people,
    activePercent: percent(members.filter((member) => member.inWeek > 0).length, people),
    activitiesPerPerson7: mean(
      sum(members, (member) => member.inWeek),
      people,
    ),
    activitiesPerPerson30: mean(
      sum(members, (member) => member.inMonth),
      people,
    ),
    responseRate: percent(
      sum(members, (member) => member.answers),
      sum(members, questionsAsked),
    ),
    averageScore: await averageScore(context, teamId, monthStart),
  };
}
