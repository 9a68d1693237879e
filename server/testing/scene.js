// One employee, the people around them, and makers for each kind of record. Private content is marked.
import { randomUUID } from 'node:crypto';
import polyline from '@mapbox/polyline';
import { addDays, dayAt, instantAt, MINUTE_MS } from '#rules/days';
import { addChallenge, uploadPhoto } from './challenges.js';

const PLACE = { lat: 12.34567, lng: 76.54321 };

// Each mark, and who besides the employee may be sent it.
export const MARKS = {
  'marked-gratitude': [],
  'marked-reflection': [],
  'marked-comment': [],
  'marked-private-note': [],
  'marked-origin': [],
  handcycling: [],
  [PLACE.lat]: [],
  [polyline.encode([[PLACE.lat, PLACE.lng]])]: [],
  'marked-task-answer': ['manager'],
  'marked-shared-note': ['manager'],
  'marked-agenda': ['manager'],
};

// Bodies that are valid each time they are asked for.
function formsFor({ server, employee }) {
  let count = 0;
  const today = dayAt(server.clock.now());
  // Ten minutes that no earlier record overlaps.
  function freeTime() {
    const end = server.clock.now() - ++count * 15 * MINUTE_MS;
    const times = { startedAt: instantAt(end - 10 * MINUTE_MS), endedAt: instantAt(end) };
    return { typeId: 'handcycling', durationSec: 600, ...times };
  }
  const route = (activityId) => ({
    activityId,
    points: [0, 1].map((step) => ({ ...PLACE, lng: PLACE.lng + step / 1000, t: step * MINUTE_MS, acc: 5 })),
    pauses: [{ from: 2 * MINUTE_MS, to: 3 * MINUTE_MS }],
  });

  return {
    today,
    route,
    typed: () => employee.activity({ typeId: 'handcycling', minutes: 10 }),
    recorded: () => ({ id: randomUUID(), source: 'gps', ...freeTime() }),
    workout: () => ({ externalId: randomUUID(), origin: 'marked-origin', ...freeTime() }),
    entry: () => ({
      id: randomUUID(),
      date: today,
      gratitudes: ['marked-gratitude'],
      reflection: 'marked-reflection',
    }),
    question: () => ({ date: addDays(today, ++count), text: 'Which?', kind: 'choice', options: ['A', 'B'] }),
    session: () => ({
      employeeId: employee.id,
      scheduledAt: `${today}T18:00:00Z`,
      agenda: ['marked-agenda'],
    }),
    notes: () => ({
      privateNotes: { was: '', text: 'marked-private-note' },
      sharedNotes: { was: '', text: 'marked-shared-note' },
    }),
    person: () => ({ email: `${randomUUID()}@example.com`, displayName: 'New Person' }),
    team: () => ({ name: `Team ${++count}` }),
    reward: () => ({ title: 'Coffee', cost: 1, stock: 5 }),
  };
}

// Each makes a new record and gives its id.
function makersFor({ employee, manager, admin, team }, form) {
  const idOf = async (reply) => (await reply).id;
  const activityOf = async (reply) => (await reply).activity.id;
  const ofTeam = {
    scope: 'team',
    teamId: team.id,
    tasks: [{ prompt: 'How was it?', answerKind: 'textOrPhoto' }],
  };

  const make = {
    typed: () => activityOf(employee.post('/activities', form.typed())),
    recorded: () => activityOf(employee.post('/activities', form.recorded())),
    routed: async () => (await employee.post('/routes', form.route(await make.recorded()))).activityId,
    entry: () => activityOf(employee.post('/journal', form.entry())),
    async imported() {
      const workout = form.workout();
      await employee.post('/activities/import', { workouts: [workout] });
      const { items } = await employee.get('/imports?limit=200');
      return items.find(({ externalId }) => externalId === workout.externalId).id;
    },
    draft: () => idOf(addChallenge(manager, { ...ofTeam, status: 'draft' })),
    // The manager's challenge for the team, which the employee has joined and answered.
    async challenge() {
      const { id, tasks, join } = await addChallenge(manager, ofTeam);
      await join(employee);
      const photoId = await uploadPhoto(employee);
      await employee.post(`/tasks/${tasks[0].id}/response`, { text: 'marked-task-answer', photoId });
      return { id, taskId: tasks[0].id, photoId };
    },
    session: () => idOf(manager.post('/thrive-sessions', form.session())),
    question: () => idOf(admin.post('/questions', form.question())),
    person: () => idOf(admin.post('/users', form.person())),
    team: () => idOf(admin.post('/teams', form.team())),
    reward: () => idOf(admin.post('/rewards', form.reward())),
    async redemption() {
      await make.recorded();
      return idOf(employee.post('/redemptions', { rewardId: await make.reward() }));
    },
  };
  return make;
}

// The employee's writes carry keys, as a phone's do, so that they leave receipts.
function withKeys(caller) {
  const keyed = (method) => (url, body) => caller[method](url, body, { 'idempotency-key': randomUUID() });
  return { ...caller, post: keyed('post'), patch: keyed('patch') };
}

export async function setScene(server) {
  const company = await server.addCompany();
  const team = await company.addTeam('Sales');
  const manager = await company.addPerson({ role: 'manager', teamId: team.id });
  const report = () => company.addPerson({ teamId: team.id, managerId: manager.id });
  const cast = { server, team, manager, admin: company.admin, employee: withKeys(await report()) };
  await cast.employee.patch('/me', { healthSync: true });
  const form = formsFor(cast);
  return { ...cast, colleague: await report(), addReport: report, form, make: makersFor(cast, form) };
}
