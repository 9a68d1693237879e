// The real server on an empty database, with a clock, a mailbox and faults that a test controls.
import { randomUUID } from 'node:crypto';
import { addOrganisation, addPeople, addTeam } from '../account/enrol.js';
import { openVerifiedSession } from '../auth/signIn.js';
import { buildServer } from '../buildServer.js';
import { openDatabase } from '../database/open.js';
import { createCaller } from '../http/caller.js';
import { readSettings } from '../settings.js';
import { instantIn, settableClock } from '../time.js';
import { createTestDatabase } from './databases.js';
import { installFaults } from './faults.js';

// A Wednesday.
export const TEST_NOW = '2027-01-13T12:00:00Z';

// The clock stands at `now` until it is moved. Pass `clock: systemClock` where a real app is the client.
export async function startTestServer({
  now = TEST_NOW,
  clock = settableClock(now),
  timezone = 'UTC',
  settings,
} = {}) {
  const { databaseUrl, drop } = await createTestDatabase();
  const database = await openDatabase({ databaseUrl });
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const faults = [];
  const logLines = [];
  let app;

  async function start(port = 0) {
    app = await buildServer({
      database,
      clock,
      mailer,
      settings: { ...readSettings({}), ...settings },
      logStream: {
        write: (line) => logLines.push(line) && process.env.SHOW_SERVER_LOG && process.stderr.write(line),
      },
    });
    installFaults(app, faults);
    return app.listen({ host: '127.0.0.1', port });
  }

  async function stop() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  }

  // Callers go on working across a restart.
  const callerWith = (token) => createCaller({ inject: (request) => app.inject(request) }, token);
  const write = (work) => database.write((db) => work({ db, now: clock.now() }));

  async function signedIn(person, zone) {
    const caller = callerWith(await write(({ db, now: time }) => openVerifiedSession(db, person.id, time)));
    // A 30-minute typed walk now, unless the fields say otherwise. `minutes` stands in for durationSec.
    const activity = ({ minutes = 30, ...fields } = {}) => ({
      id: randomUUID(),
      typeId: 'walking',
      source: 'manual',
      startedAt: instantIn(zone, clock.now()),
      durationSec: minutes * 60,
      ...fields,
    });
    return { ...person, ...caller, activity, log: (fields) => caller.post('/activities', activity(fields)) };
  }

  let people = 0;
  const named = (fields) => ({
    email: `person${++people}@example.com`,
    displayName: `Person ${people}`,
    ...fields,
  });

  async function addCompany({ name = 'Example Co', timezone: zone = timezone } = {}) {
    const company = await write((context) =>
      addOrganisation(context, { name, timezone: zone, admin: named() }),
    );
    const invite = async (fields) =>
      (await write((context) => addPeople(context, company.id, [named(fields)])))[0];
    return {
      orgId: company.id,
      admin: await signedIn(company.admin, zone),
      addTeam: (teamName) => write(({ db }) => addTeam(db, company.id, teamName)),
      // Both take `{ email, displayName, role, teamId, managerId }`. Only addPerson signs them in.
      invite,
      addPerson: async (fields) => signedIn(await invite(fields), zone),
    };
  }

  const url = await start();
  return {
    url,
    clock,
    database,
    databaseUrl,
    mails,
    mailer,
    faults,
    logLines,
    app: () => app,
    ...(await addCompany()),
    addCompany,
    callerWith,
    stranger: callerWith(),
    codeFor: (email) => /Your code: (\d{6})/.exec(mails.findLast(({ to }) => to === email).text)[1],
    // Forgets everything but the database, and comes back on the same port.
    async restart() {
      await stop();
      await start(Number(new URL(url).port));
    },
    async close() {
      await stop();
      await database.close();
      await drop();
    },
  };
}

// For node:test: a server that closes when the test ends.
export async function serverFor(test, options) {
  const server = await startTestServer(options);
  test.after(server.close);
  return server;
}
