// A change of time zone while the app stays open.
import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../../testing/appState';
import { startServer } from '../../testing/phone';
import { openScreen, renderApp } from '../../testing/renderApp';

afterEach(() => jest.restoreAllMocks());

async function comeBack() {
  await act(async () => setAppState('background'));
  await act(async () => setAppState('active'));
}

test('the app reloads in a new time zone, but never from under a form', async () => {
  const reload = jest.spyOn(require('expo-modules-core'), 'reloadAppAsync').mockResolvedValue();
  await renderApp(await (await startServer()).addPerson());
  await comeBack();

  await openScreen('LogForm', { typeId: 'walking' });
  await screen.findByLabelText('Duration');
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Pacific/Chatham' });
  await comeBack();
  expect(reload).not.toHaveBeenCalled();

  await openScreen('Tabs');
  await waitFor(() => expect(reload).toHaveBeenCalledTimes(1));
});
