// Signing in and out, and what each does to the cache and the queue.
import { renderHook, waitFor } from '@testing-library/react-native';
import { disk } from '../../testing/fakes/@react-native-async-storage/async-storage';
import { keychain } from '../../testing/fakes/expo-secure-store';
import { network } from '../../testing/network';
import { quitApp, signInAs, startServer, synced } from '../../testing/phone';
import { storedKeys } from '../../testing/queue';
import { useHome } from '../hooks/useHome';
import { useUnsentCount } from '../hooks/useUnsentCount';
import { saveActivity } from '../services/activities';
import { queryClient } from '../services/cache';
import { api } from '../services/http';
import { personalStorage } from '../services/personalStorage';
import { pendingItems } from '../services/queue';
import { confirmCode, onSignOut, restoreSession, signOut, startSignIn, useSession } from './session';

let server;
let person;

const status = () => useSession.getState().status;
const xpOf = async (someone) => (await someone.get('/me')).xp;

async function signInByCode({ email }) {
  await startSignIn(email);
  await confirmCode(server.codeFor(email));
}

beforeEach(async () => {
  server = await startServer();
  person = await server.addPerson();
  await restoreSession();
});

test('signing in keeps the token in the keychain alone, and Home costs one request', async () => {
  await signInByCode(person);
  const { result } = renderHook(useHome);
  expect(result.current.data.me.id).toBe(person.id);
  expect(network.requests.map(({ path }) => path)).toEqual(['/auth/start', '/auth/verify', '/home']);

  const token = network.requests.at(-1).headers.Authorization.replace('Bearer ', '');
  expect(JSON.stringify([...keychain.entries])).toContain(token);
  expect(JSON.stringify([...disk.values])).not.toContain(token);
});

test('a code that was accepted is not spent again when Home then fails', async () => {
  server.faults.push({ path: '/home', drop: true, times: 1 });
  await expect(signInByCode(person)).rejects.toMatchObject({ code: 'unreachable' });
  await confirmCode(server.codeFor(person.email));
  expect(status()).toBe('signedIn');
});

test('a 401 clears the token and the cache but keeps the queue, which resumes for the same person', async () => {
  await signInByCode(person);
  server.faults.push({ path: '/activities', status: 401, times: 1 });
  await saveActivity(person.activity());
  await waitFor(() => expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true }));
  await waitFor(() => expect([keychain.entries.size, storedKeys('cache/')]).toEqual([0, []]));

  await signInByCode(person);
  await synced();
  expect(await xpOf(person)).toBe(60);
});

test('a late 401 for an earlier token leaves the current sign-in alone', async () => {
  await signInAs(person);
  let release;
  network.intercept = (_request, send) => new Promise((resolve) => (release = () => resolve(send())));
  const late = api.get('/me');
  await waitFor(() => expect(release).toBeDefined());
  network.restore();
  await signOut();
  await signInByCode(person);

  release();
  await expect(late).rejects.toMatchObject({ status: 401 });
  await restoreSession();
  expect(status()).toBe('signedIn');
});

test.each([{ drop: true }, { status: 503 }, { foreign: true, status: 401 }])(
  '%j signs nobody out',
  async (fault) => {
    await signInByCode(person);
    await quitApp();
    server.faults.push(fault);
    await restoreSession();
    const { result } = renderHook(() => ({ ...useHome() }));
    await waitFor(() => expect(result.current.error).not.toBeNull());
    expect(result.current.data.me.id).toBe(person.id);
    expect(status()).toBe('signedIn');
  },
);

test("someone else sees and sends nothing of the first person's", async () => {
  const other = await server.addPerson();
  await signInByCode(person);
  network.goOffline();
  await saveActivity(person.activity());
  await personalStorage.set('draft', 'Private');
  expect(renderHook(useUnsentCount).result.current).toBe(1);
  await signOut();
  expect([storedKeys('cache/'), queryClient.getQueryCache().getAll()]).toEqual([[], []]);

  network.goOnline();
  await signInByCode(other);
  expect([pendingItems(), await personalStorage.get('draft')]).toEqual([[], null]);
  await signOut();
  expect([await xpOf(person), await xpOf(other)]).toEqual([0, 0]);

  await signInByCode(person);
  await synced();
  expect([await xpOf(person), await xpOf(other)]).toEqual([60, 0]);
});

test('signing out lets listeners finish their requests, then ends the sign-in on the server', async () => {
  await signInAs(person);
  let seen;
  const stop = onSignOut(async () => (seen = await api.get('/me')));
  await signOut();
  stop();
  expect(seen.id).toBe(person.id);
  expect((await person.try.get('/me')).status).toBe(401);
});

test('a locked phone can read the token, and one that cannot yet is not signed out', async () => {
  await signInAs(person);
  await quitApp();
  keychain.state = 'restarted';
  await restoreSession();
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'locked' });
  expect(status()).toBe('signedIn');

  keychain.state = 'locked';
  expect((await api.get('/me')).id).toBe(person.id);
});

test('a token left in the keychain by an earlier install signs nobody in', async () => {
  await signInAs(person);
  await quitApp();
  disk.values.clear();
  await restoreSession();
  expect(status()).toBe('signedOut');
});

test("the person's time zone is sent once when it differs from the device's", async () => {
  await person.patch('/me', { timezone: 'Pacific/Chatham' });
  await signInByCode(person);
  const { result } = renderHook(useHome);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await waitFor(() => expect(result.current.data.me.timezone).toBe(timeZone));
  expect(network.requests.filter(({ method }) => method === 'PATCH')).toHaveLength(1);
});
