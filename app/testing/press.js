// Presses a control once it is on the screen.
import { fireEvent, screen } from '@testing-library/react-native';

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}
