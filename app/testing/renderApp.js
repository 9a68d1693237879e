// The whole app, against the real server.
import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { navigate } from '../src/navigation/navigationRef';
import { saveSignIn } from '../src/services/savedSignIn';

// Launches the app: signed in and on Home when given a person, otherwise as the device was left.
export async function renderApp(person) {
  if (person) await saveSignIn(person.id, person.token);
  render(<App />);
  if (person) await screen.findByText(/^Level \d+$/);
}

export const openScreen = (name, params) => act(async () => navigate(name, params));
