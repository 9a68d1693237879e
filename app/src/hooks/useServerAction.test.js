// Writes that need a connection.
import { renderHook, waitFor } from '@testing-library/react-native';
import { network } from '../../testing/network';
import { signedInPhone } from '../../testing/phone';
import { useServerAction } from './useServerAction';

let server;
let action;

const addTeam = (name) => action.current.run(name);
const teams = () => server.database.db.selectFrom('teams').select('name').execute();

beforeEach(async () => {
  ({ server } = await signedInPhone({ role: 'admin' }));
  const describe = (name) => ({ method: 'POST', path: '/teams', body: { name } });
  action = renderHook(() => useServerAction(describe)).result;
});

test('offline, it says that it needs a connection', async () => {
  network.goOffline();
  expect((await addTeam('Design')).ok).toBe(false);
  await waitFor(() => expect(action.current.error.message).toMatch(/needs a connection/));
});

test('a double tap is one request', async () => {
  const results = await Promise.all([addTeam('Design'), addTeam('Design')]);
  expect(results.map(({ ok }) => ok)).toEqual([true, true]);
  expect(network.requests).toHaveLength(1);
});

test('trying again after a lost reply gets the first result, and a third try is a new request', async () => {
  server.faults.push({ loseReply: true, times: 1 });
  expect((await addTeam('Design')).error.code).toBe('unreachable');
  expect((await addTeam('Design')).reply.name).toBe('Design');
  expect((await addTeam('Design')).error.refused).toBe(true);
  expect(await teams()).toHaveLength(1);
});
