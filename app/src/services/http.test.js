// What the HTTP client makes of the server's replies.
import { network } from '../../testing/network';
import { signedInPhone } from '../../testing/phone';
import { api } from './http';

test('a type from a newer release arrives as another workout, with its XP', async () => {
  const { person } = await signedInPhone();
  await person.log({ typeId: 'running', minutes: 30 });
  network.intercept = async (_request, send) => {
    const text = (await (await send()).text()).replaceAll('"running"', '"moon-walking"');
    return { ok: true, status: 200, text: async () => text };
  };
  expect((await api.get('/home')).recentActivities).toMatchObject([{ typeId: 'other-workout', xp: 120 }]);
});
