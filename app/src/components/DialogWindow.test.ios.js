// iOS can present only one Modal at a time.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { confirm } from '../stores/dialog';
import Celebration from './Celebration';
import ConfirmHost from './ConfirmHost';
import Dialog from './Dialog';

const modals = () => screen.UNSAFE_queryAllByType(Modal);

function Dialogs({ isEditing, isCelebrating }) {
  return (
    <>
      <ConfirmHost />
      <Dialog visible={isEditing} title="Edit" />
      {isCelebrating && <Celebration title="You finished!" />}
    </>
  );
}

test('a second dialog waits until the first has left', async () => {
  render(<Dialogs isEditing isCelebrating />);
  await screen.findByText('Edit');
  expect(modals()).toHaveLength(1);

  screen.rerender(<Dialogs isEditing={false} isCelebrating />);
  expect(modals()).toHaveLength(0);
  expect(await screen.findByText('You finished!')).toBeOnTheScreen();
});

test('a question over a dialog shares its Modal, and outlives it', async () => {
  render(<Dialogs isEditing />);
  await screen.findByText('Edit');
  let answer;
  act(() => {
    answer = confirm({ title: 'Discard?', confirmLabel: 'Yes' });
  });
  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
  expect(modals()).toHaveLength(1);

  screen.rerender(<Dialogs isEditing={false} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));
  expect(await answer).toBe(true);
});
