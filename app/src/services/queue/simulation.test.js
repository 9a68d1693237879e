// A thousand writes through the real queue to the real server, over a seeded run of everything that can go wrong.
import { addDays, localDay } from '@wellbeing/rules/days';
import * as fc from 'fast-check';
import { connectionLost, network } from '../../../testing/network';
import { launchApp } from '../../../testing/launchApp';
import { startServer } from '../../../testing/phone';
import { storedKeys } from '../../../testing/queue';

const SEED = 2027;
const WRITES = 1000;
const SERVER_FAULTS = {
  lostReply: { loseReply: true },
  dropped: { drop: true },
  broken: { status: 500 },
  busy: { status: 429 },
  portal: { foreign: true },
};
const MISHAPS = [...Object.keys(SERVER_FAULTS), 'killedBeforeSending', 'killedBeforeReply', 'signInExpires'];

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: SEED, numRuns, unbiased: true });
const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
const pause = () => new Promise((resolve) => setTimeout(resolve, 1));

// The writes to make, and each activity's seconds once they have all been applied in order.
function planWrites(person) {
  const choices = fc.record({
    action: weighted({ log: 6, edit: 3, remove: 1 }),
    pick: fc.nat(),
    minutes: fc.integer({ min: 1, max: 15 }),
  });
  const expected = new Map();
  const writes = sample(choices, WRITES).map(({ action, pick, minutes }) => {
    const durationSec = minutes * 60;
    if (action === 'log' || expected.size === 0) {
      const day = addDays(localDay(new Date()), -1 - (pick % 30));
      const body = person.activity({ durationSec, startedAt: `${day}T12:00:00+00:00` });
      expected.set(body.id, durationSec);
      return { method: 'POST', path: '/activities', body, recordId: body.id };
    }
    const recordId = [...expected.keys()][pick % expected.size];
    const path = `/activities/${recordId}`;
    if (action === 'remove') {
      expected.delete(recordId);
      return { method: 'DELETE', path, recordId };
    }
    expected.set(recordId, durationSec);
    return { method: 'PATCH', path, body: { durationSec }, recordId };
  });
  return { writes, expected };
}

async function savedSeconds(person) {
  const saved = new Map();
  let page = { next: '' };
  while (page.next !== null) {
    page = await person.get(
      `/activities?limit=200${page.next && `&cursor=${encodeURIComponent(page.next)}`}`,
    );
    page.items.forEach(({ id, durationSec }) => saved.set(id, durationSec));
  }
  return saved;
}

test('of 1,000 items, none is lost or applied twice', async () => {
  const server = await startServer({ settings: { requestsPerMinute: 100_000 } });
  const person = await server.addPerson();
  const { writes, expected } = planWrites(person);
  const odds = { none: 160, lostReply: 12, dropped: 4, broken: 8, busy: 6, portal: 6 };
  const script = sample(
    weighted({ ...odds, killedBeforeSending: 1, killedBeforeReply: 2, signInExpires: 1 }),
    3000,
  );
  const happened = new Set();
  const tries = new Map();
  const replies = new Map();
  let app;
  let signIns = 0;

  network.intercept = async ({ method, path, headers }, send) => {
    if (method === 'GET' || !path.startsWith('/activities')) return send();
    const key = headers['Idempotency-Key'];
    tries.set(key, (tries.get(key) ?? 0) + 1);
    // A fifth failure would set the item aside for its owner to decide.
    const mishap = tries.get(key) < 5 ? script.shift() : 'none';
    happened.add(mishap);
    if (mishap in SERVER_FAULTS) server.faults.push({ ...SERVER_FAULTS[mishap], method, path, times: 1 });
    if (mishap === 'signInExpires') {
      await server.callerWith(headers.Authorization.replace('Bearer ', '')).post('/auth/sign-out');
    }
    if (!mishap.startsWith('killed')) return send();
    if (mishap === 'killedBeforeReply') await send();
    app.kill();
    throw connectionLost();
  };

  // What a person would do: open the app again, sign in again, and tap Try again.
  async function keepGoing() {
    await pause();
    if (!app?.isAlive) {
      app = await launchApp();
      app.queue.onApplied('simulated', ({ key, reply }) => replies.set(key, reply));
    }
    if (app.session.useSession.getState().status === 'signedOut') {
      await app.session.startSignIn(person.email);
      await app.session.confirmCode(server.codeFor(person.email));
      signIns += 1;
    }
    expect(app.items.useQueue.getState().items.filter(({ error }) => error)).toEqual([]);
    app.connection.tryAgain();
  }

  const keys = [];
  while (keys.length < WRITES) {
    await keepGoing();
    for (const write of writes.slice(keys.length, keys.length + 25)) {
      if (!app.isAlive || !app.session.useSession.getState().userId) break;
      keys.push(await app.queue.enqueue({ kind: 'simulated', label: 'A change', notify: true, ...write }));
    }
  }
  while (storedKeys('queue/').length > 0) await keepGoing();
  app.kill();

  expect([...happened].sort()).toEqual([...MISHAPS, 'none'].sort());
  expect(signIns).toBeGreaterThan(1);
  expect([...replies.keys()]).toEqual(keys);
  expect(await savedSeconds(person)).toEqual(expected);
  // A second application would have earned nothing, and its reply would leave this sum short.
  const earned = [...replies.values()].reduce((total, reply) => total + reply.earned.xp, 0);
  expect(earned).toBe((await person.get('/me')).xp);
  expect(await server.database.db.selectFrom('receipts').select('key').execute()).toHaveLength(WRITES);
}, 300_000);
