// A team's engagement. The viewer is left out throughout, since they could subtract themself.
import { addDays } from '#rules/days';
import { LIMITS } from '#rules/limits';
import { closesAt } from '../questions/answers.js';
import { dayIn } from '../time.js';
import { membersOf } from './members.js';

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
  const people = members.filter(({ isCurrent }) => isCurrent).length;
  if (people < LIMITS.smallestGroup) return { people, ...SUPPRESSED };

  const thisWeek = members.filter(({ lastDay }) => lastDay >= weekStart);
  const perPerson = (group, count) =>
    mean(
      sum(group, (member) => member[count]),
      group.length,
    );
  return {
    people,
    activePercent: percent(thisWeek.filter(({ inWeek }) => inWeek > 0).length, thisWeek.length),
    activitiesPerPerson7: perPerson(thisWeek, 'inWeek'),
    activitiesPerPerson30: perPerson(members, 'inMonth'),
    // Nobody has missed the questions from before they were in the team.
    responseRate: percent(
      sum(members, ({ answers }) => answers),
      sum(members, ({ answers, days }) => Math.max(answers, days)),
    ),
    averageScore: await averageScore(context, teamId, monthStart),
  };
}
