// Every route, with the status that each kind of caller gets and a valid request about the employee's records.
import { challengeForm, picture } from './challenges.js';

export const CALLERS = ['employee', 'stranger', 'colleague', 'manager', 'admin', 'outsideAdmin'];

const statuses = (...list) => Object.fromEntries(CALLERS.map((caller, index) => [caller, list[index]]));
const PUBLIC = statuses(200, 200, 200, 200, 200, 200);
// Everyone gets, or changes, their own.
const signedIn = (ok = 200) => statuses(ok, 401, ok, ok, ok, ok);
const ownerOnly = (ok = 200) => statuses(ok, 401, 404, 404, 404, 404);
const admins = (ok = 200) => statuses(403, 401, 403, 403, ok, ok);
const ownAdmin = (ok = 200) => statuses(403, 401, 403, 403, ok, 404);
const organisers = (ok = 200) => statuses(403, 401, 403, ok, ok, 404);
const inCompany = statuses(200, 401, 200, 200, 200, 404);
const participantOnly = (ok = 200) => statuses(ok, 401, 409, 409, 409, 404);
const thePair = statuses(200, 401, 404, 200, 404, 404);

// An example gives any of `param` (the one in the path), `query`, `body`, and `employee` (to call in their place).
const about = (kind, body) => async (scene) => ({
  param: await scene.make[kind](),
  body: await body?.(scene),
});
const aboutChallenge =
  (field, body) =>
  async ({ make }) => ({ param: (await make.challenge())[field], body });
const sending = (body) => async (scene) => ({ body: await body(scene) });
const thisMonth =
  (body) =>
  ({ form }) => ({ param: form.today.slice(0, 7), body });

async function halfSignedIn({ server, addReport }) {
  const { email } = await addReport();
  const { token } = await server.stranger.post('/auth/start', { email });
  return { employee: server.callerWith(token), body: { code: server.codeFor(email) } };
}

async function affordableReward({ make }) {
  await make.recorded();
  return { rewardId: await make.reward() };
}

export const EVERY_ROUTE = {
  'GET /healthz': [PUBLIC],
  'GET /openapi.json': [PUBLIC],
  'GET /auth/demo': [PUBLIC],
  'POST /auth/start': [PUBLIC, sending(async ({ addReport }) => ({ email: (await addReport()).email }))],
  'POST /auth/verify': [statuses(200, 401, 400, 400, 400, 400), halfSignedIn],
  'POST /auth/ticket': [admins(), sending(() => ({ purpose: 'console' }))],
  'POST /auth/redeem': [PUBLIC, sending(({ admin }) => admin.post('/auth/ticket', { purpose: 'console' }))],
  'GET /me': [signedIn()],
  'PATCH /me': [signedIn(), sending(() => ({ units: 'mi' }))],
  'GET /home': [signedIn()],
  'POST /push-tokens': [signedIn(), sending(() => ({ token: 'device', platform: 'web' }))],

  'GET /activity-types': [signedIn()],
  'POST /activities': [signedIn(), sending(({ form }) => ({ ...form.recorded(), typeId: 'walking' }))],
  'GET /activities': [signedIn()],
  'GET /activities/{id}': [ownerOnly(), about('routed')],
  'PATCH /activities/{id}': [ownerOnly(), about('typed', () => ({ buddy: true }))],
  'DELETE /activities/{id}': [ownerOnly(), about('routed')],
  'GET /history/weeks': [signedIn()],
  'GET /history/{month}': [signedIn(), thisMonth()],
  'POST /activities/import': [
    statuses(200, 401, 409, 409, 409, 409),
    sending(({ form }) => ({ workouts: [form.workout()] })),
  ],
  'GET /imports': [signedIn()],
  'POST /imports/{id}/count': [ownerOnly(), about('imported')],
  'GET /imports/twins': [signedIn()],
  'POST /imports/twins/{id}/asked': [ownerOnly(204), about('typed')],
  'POST /routes': [ownerOnly(), sending(async ({ form, make }) => form.route(await make.recorded()))],
  'GET /routes/{activityId}': [ownerOnly(), about('routed')],
  'DELETE /routes/{activityId}': [ownerOnly(204), about('routed')],

  // Someone else who uses the employee's entry id gets a new entry of their own.
  'POST /journal': [
    signedIn(),
    sending(async ({ form, make }) => ({ id: await make.entry(), date: form.today, reflection: 'Mine' })),
  ],
  'GET /journal': [signedIn()],
  'GET /journal/{id}': [ownerOnly(), about('entry')],
  'DELETE /journal/{id}': [ownerOnly(), about('entry')],
  'DELETE /journal/{id}/text': [ownerOnly(204), about('entry')],
  'GET /questions/today': [signedIn()],
  'GET /questions': [admins()],
  'POST /questions': [admins(), sending(({ form }) => form.question())],
  'DELETE /questions/{id}': [ownAdmin(204), about('question')],

  'GET /challenges': [signedIn()],
  'POST /challenges': [
    statuses(403, 401, 403, 200, 200, 400),
    sending(({ team }) =>
      challengeForm({ scope: 'team', teamId: team.id, tasks: [{ prompt: 'Why?', answerKind: 'text' }] }),
    ),
  ],
  'GET /challenges/{id}': [inCompany, aboutChallenge('id')],
  'PATCH /challenges/{id}': [organisers(), about('draft', () => ({ title: 'Renamed' }))],
  'DELETE /challenges/{id}': [organisers(204), about('draft')],
  'POST /challenges/{id}/join': [statuses(200, 401, 200, 200, 403, 404), aboutChallenge('id', {})],
  'POST /challenges/{id}/leave': [inCompany, aboutChallenge('id')],
  'POST /challenges/{id}/finish-seen': [participantOnly(204), aboutChallenge('id')],
  'GET /challenges/{id}/days': [participantOnly(), aboutChallenge('id')],
  'GET /challenges/{id}/activities': [participantOnly(), aboutChallenge('id')],
  'GET /challenges/{id}/leaderboard': [inCompany, aboutChallenge('id')],
  'GET /challenges/{id}/summary': [organisers(), aboutChallenge('id')],
  'GET /challenges/{id}/results.csv': [organisers(), aboutChallenge('id')],
  'POST /tasks/{id}/response': [participantOnly(), aboutChallenge('taskId', { text: 'Again' })],
  'DELETE /tasks/{id}/response': [participantOnly(), aboutChallenge('taskId')],
  'GET /tasks/{id}/responses': [statuses(403, 401, 403, 200, 403, 404), aboutChallenge('taskId')],
  'POST /photos': [signedIn(), sending(() => picture().jpeg().toBuffer())],
  'GET /photos/{id}': [thePair, aboutChallenge('photoId')],

  'GET /badges': [signedIn()],
  'POST /badges/shown': [signedIn(204), sending(() => ({ ids: ['body-1'] }))],
  'GET /goal': [signedIn()],
  'GET /goals': [admins()],
  'PUT /goals/{month}': [admins(), thisMonth({ metric: 'activeMinutes', target: 1000 })],
  'DELETE /goals/{month}': [admins(204), thisMonth()],
  'GET /rewards': [signedIn()],
  'POST /rewards': [admins(), sending(({ form }) => form.reward())],
  'PATCH /rewards/{id}': [ownAdmin(), about('reward', () => ({ cost: 2 }))],
  'GET /redemptions': [admins(), () => ({ query: { all: true } })],
  'POST /redemptions': [inCompany, sending(affordableReward)],
  'PATCH /redemptions/{id}': [ownAdmin(), about('redemption', () => ({ status: 'rejected' }))],

  'GET /direct-reports': [statuses(403, 401, 403, 200, 200, 200)],
  'GET /thrive-sessions': [signedIn()],
  'POST /thrive-sessions': [statuses(403, 401, 403, 200, 400, 400), sending(({ form }) => form.session())],
  'GET /thrive-sessions/{id}': [
    thePair,
    async ({ employee, form, make }) => ({
      param: (await employee.patch(`/thrive-sessions/${await make.session()}`, form.notes())).id,
    }),
  ],
  'PATCH /thrive-sessions/{id}': [thePair, about('session', () => ({ agenda: { add: ['Holidays'] } }))],

  'GET /teams/{id}/engagement': [organisers(), ({ team }) => ({ param: team.id })],
  'GET /teams': [admins()],
  'POST /teams': [admins(), sending(({ form }) => form.team())],
  'PATCH /teams/{id}': [ownAdmin(), about('team', ({ form }) => form.team())],
  'DELETE /teams/{id}': [ownAdmin(204), about('team')],
  'GET /users': [admins()],
  'POST /users': [admins(), sending(({ form }) => form.person())],
  'PATCH /users/{id}': [ownAdmin(), about('person', () => ({ displayName: 'Renamed' }))],
  'POST /users/{id}/invitation': [ownAdmin(), about('person')],
  'POST /invitations': [admins(), sending(() => ({}))],
  'POST /users/import': [
    admins(),
    sending(({ form }) => Buffer.from(`email,name,team,role\n${form.person().email},Sam,Sales,manager\n`)),
  ],
  'GET /organisation': [admins()],
  'PATCH /organisation': [admins(), sending(() => ({ name: 'Renamed' }))],
  'GET /reports/programme': [admins()],
  'GET /reports/programme.csv': [admins()],

  // These come last, since they replace the employee's marked comment and end everyone's sign-in.
  'POST /answers': [
    inCompany,
    sending(async ({ employee }) => ({ questionId: (await employee.get('/questions/today')).id, value: 3 })),
  ],
  'POST /auth/sign-out': [signedIn(204)],
};

export const rightfulCaller = (expected) =>
  ['employee', 'manager', 'admin'].find((name) => expected[name] < 300);

// The operations in /openapi.json, named as above.
export async function describedRoutes(server) {
  const { paths } = await server.stranger.get('/openapi.json');
  const named = ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]);
  return new Map(Object.entries(paths).flatMap(named));
}

export function tryRoute(caller, route, { param, query, body, headers }) {
  const [method, path] = route.split(' ');
  const url = path.replace(/{\w+}/, () => encodeURIComponent(String(param).toWellFormed()));
  const isFile = Buffer.isBuffer(body);
  const type = body !== undefined && {
    'content-type': isFile ? 'application/octet-stream' : 'application/json',
  };
  const payload = isFile ? body : JSON.stringify(body);
  return caller.try[method.toLowerCase()](`${url}?${new URLSearchParams(query)}`, payload, {
    ...type,
    ...headers,
  });
}
