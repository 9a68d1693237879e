// A full disk or a lost database gives a clear 503, loses nothing, and needs no restart afterwards.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { CLOSE_CODES } from '#rules/challenges/live';
import { refusalOf } from '../testing/challenges.js';
import { folderFor } from '../testing/commandLine.js';
import { cuttableLink } from '../testing/cuttableLink.js';
import { postgresUrl } from '../testing/databases.js';
import { addRunningChallenge, deploymentFor, eventually, walkNow } from '../testing/deployment.js';
import { assertTotalsEqualRecount } from '../testing/recount.js';
import { listenAs } from '../testing/sockets.js';

const DISK_BYTES = 8 * 2 ** 20;

// A user namespace lets anyone mount a small disk that only the launched process sees.
const onSmallDisk = (folder, script) => [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && ${script}`,
  folder,
];

function canMount() {
  const [command, ...args] = onSmallDisk(tmpdir(), 'true');
  return spawnSync(command, args).status === 0;
}

const logOnce = (caller, walk) => caller.try.post('/activities', walk, { 'idempotency-key': walk.id });
const loggedIds = async (caller) =>
  (await caller.get('/activities?limit=200')).items.map(({ id }) => id).sort();
const idsOf = (walks) => walks.map(({ id }) => id).sort();

test(
  'a full disk refuses writes, keeps serving reads, and recovers once there is room',
  { skip: !canMount() && 'needs Linux user namespaces, to mount a small disk' },
  async (t) => {
    const { dataDir, people, admin, serve } = await deploymentFor(t, { sqliteOnly: true });
    const disk = folderFor(t);
    // The log is on the same disk, as it often is.
    const script = 'cp "$1"/* "$0" && shift && exec "$@" 2>>"$0/log"';
    const server = await serve({ data: disk, launcher: [...onSmallDisk(disk, script), dataDir] });
    const onDisk = (name) => `/proc/${server.pid}/root${disk}/${name}`;
    const walker = server.as(people[0]);
    const signIn = () => server.as().try.post('/auth/start', { email: admin.email });
    const [before, ...during] = Array.from({ length: 21 }, () => walkNow());
    await logOnce(walker, before);

    assert.throws(() => writeFileSync(onDisk('filler'), Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' });
    for (const attempt of during.map((walk) => logOnce(walker, walk))) {
      assert.equal(await refusalOf(attempt), '503 storage_unavailable');
    }
    assert.equal(await refusalOf(signIn()), '503 storage_unavailable');
    assert.deepEqual(await loggedIds(walker), [before.id]);

    rmSync(onDisk('filler'));
    for (const walk of during) assert.equal((await logOnce(walker, walk)).status, 200);
    assert.deepEqual(await loggedIds(walker), idsOf([before, ...during]));
    assert.equal((await walker.get('/me')).xp, 42);
    assert.equal((await signIn()).status, 200);

    // The log works again too: a file in place of the outbox makes the next mail fail.
    rmSync(onDisk('outbox'), { recursive: true });
    writeFileSync(onDisk('outbox'), '');
    assert.equal(await refusalOf(signIn()), '503 mail_unavailable');
    assert.match(readFileSync(onDisk('log'), 'utf8'), /mail_unavailable/);
  },
);

test(
  'a lost PostgreSQL gives 503, and writes, boards and live events resume when it is back',
  { skip: !postgresUrl && 'needs TEST_DATABASE_URL' },
  async (t) => {
    const { databaseUrl, admin, people, serve, inDatabase } = await deploymentFor(t, { size: 2 });
    const link = await cuttableLink(t, databaseUrl);
    const [cutOff, other] = await Promise.all([serve({ env: { DATABASE_URL: link.url } }), serve()]);
    const [walker, rival] = [cutOff.as(people[0]), other.as(people[1])];
    const challenge = await addRunningChallenge(other.as(admin));
    await Promise.all([challenge.join(walker), challenge.join(rival)]);
    await challenge.board(walker);
    const early = await listenAs(cutOff, walker);

    // The link breaks with transactions under way.
    const walks = Array.from({ length: 30 }, () => walkNow());
    const attempts = walks.map((walk) => logOnce(walker, walk));
    await Promise.race(attempts);
    link.cut();
    for (const { status, body } of await Promise.all(attempts)) {
      if (status !== 200) assert.deepEqual([status, body.code], [503, 'storage_unavailable']);
    }
    for (const path of ['/healthz', '/home', `${challenge.path}/leaderboard`]) {
      assert.equal(await refusalOf(walker.try.get(path)), '503 storage_unavailable');
    }
    await rival.post('/activities', walkNow(50));

    await link.mend();
    for (const walk of walks) assert.equal((await logOnce(walker, walk)).status, 200);
    assert.deepEqual(await loggedIds(walker), idsOf(walks));
    assert.equal(await early.closed, CLOSE_CODES.outOfStep);
    await eventually(async () => {
      const progressOn = async (caller) =>
        (await challenge.board(caller)).items.map(({ progress }) => progress);
      assert.deepEqual([await progressOn(walker), await progressOn(rival)], Array(2).fill([50, 30]));
    });

    const late = await listenAs(cutOff, walker);
    await rival.post('/activities', walkNow());
    await late.next({ type: 'leaderboard.updated', challengeId: challenge.id });
    await inDatabase(assertTotalsEqualRecount);
  },
);
