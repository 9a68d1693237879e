// Asking questions with `confirm()`.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { confirm } from '../stores/dialog';
import ConfirmHost from './ConfirmHost';
import Dialog from './Dialog';

function ask(title) {
  let answer;
  act(() => {
    answer = confirm({ title, confirmLabel: 'Yes' });
  });
  return answer;
}

test("questions wait their turn, and Android's back button answers no", async () => {
  render(<ConfirmHost />);
  const answers = [ask('First?'), ask('Second?')];
  expect(screen.queryByText('Second?')).toBeNull();

  fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));
  fireEvent(screen.getByText('Second?'), 'requestClose');
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('over an open dialog, the question is drawn once and from inside it, as iOS needs', async () => {
  const app = render(<ConfirmHost />);
  const dialog = render(<Dialog title="Edit" />);
  await dialog.findByText('Edit');
  const answer = ask('Discard?');
  expect(app.toJSON()).toBeNull();

  fireEvent.press(dialog.getByRole('button', { name: 'Yes' }));
  expect(await answer).toBe(true);
});
