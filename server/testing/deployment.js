// A company on disk or on PostgreSQL, served by real `wellbeing serve` processes on the real clock.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, dayAt } from '#rules/days';
import { addOrganisation, addPeople } from '../account/enrol.js';
import { openVerifiedSession } from '../auth/signIn.js';
import { openDatabase } from '../database/open.js';
import { addChallenge } from './challenges.js';
import { folderFor, serving } from './commandLine.js';
import { createTestDatabase } from './databases.js';
import { callerAt } from './overHttp.js';

const PATIENCE_MS = 30_000;

async function enrol(db, size) {
  const context = { db, now: Date.now() };
  const named = (index) => ({ email: `person${index}@example.com`, displayName: `Person ${index}` });
  const company = await addOrganisation(context, { name: 'Example Co', timezone: 'UTC', admin: named(0) });
  const staff = Array.from({ length: size }, (_, index) => named(index + 1));
  const everyone = [company.admin, ...(await addPeople(context, company.id, staff))];
  for (const person of everyone) person.token = await openVerifiedSession(db, person.id, context.now);
  return everyone;
}

// `serve()` starts one more process, and `process.as(person)` calls it. All end with the test.
export async function emptyDeployment(test, { sqliteOnly = false } = {}) {
  const dataDir = folderFor(test);
  const { databaseUrl = '', drop } = sqliteOnly ? {} : await createTestDatabase();
  const processes = [];
  test.after(async () => {
    await Promise.all(processes.map(({ child, exited }) => (child.kill('SIGKILL'), exited)));
    await drop?.();
  });

  async function serve({ data = dataDir, env, launcher } = {}) {
    const options = { launcher, onSpawn: (spawned) => processes.push(spawned) };
    const running = await serving(['serve', '--data', data], { DATABASE_URL: databaseUrl, ...env }, options);
    return { ...running, as: (person) => callerAt(running.url, person?.token) };
  }

  // Loads a process's code now, which is most of a start. The function that it gives lets it open the database.
  function standBy() {
    const served = serve({ env: { NODE_OPTIONS: `--import ${new URL('./standBy.js', import.meta.url)}` } });
    const { child } = processes.at(-1);
    // One that is never needed is killed while it waits.
    served.catch(() => {});
    return () => (child.stdin.end(), served);
  }

  return {
    dataDir,
    databaseUrl,
    serve,
    standBy,
    async inDatabase(work) {
      const database = await openDatabase({ databaseUrl, dataDir });
      return database.write(work).finally(database.close);
    },
  };
}

// With an `admin` and `size` other `people`, all signed in.
export async function deploymentFor(test, { size = 1, ...options } = {}) {
  const deployment = await emptyDeployment(test, options);
  const [admin, ...people] = await deployment.inDatabase((db) => enrol(db, size));
  return { ...deployment, admin, people };
}

export const walkNow = (minutes = 1) => ({
  id: randomUUID(),
  typeId: 'walking',
  source: 'manual',
  startedAt: new Date().toISOString(),
  durationSec: minutes * 60,
});

export function addRunningChallenge(organiser, fields) {
  const today = dayAt(Date.now());
  return addChallenge(organiser, { startsAt: today, endsAt: addDays(today, 7), ...fields });
}

// Tries again until `check` stops throwing.
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
