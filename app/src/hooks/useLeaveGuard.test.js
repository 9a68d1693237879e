// Leaving a screen that holds unsaved work.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import Button from '../components/Button';
import ConfirmHost from '../components/ConfirmHost';
import Screen from '../components/Screen';
import useLeaveGuard from './useLeaveGuard';

const Stack = createNativeStackNavigator();

const List = () => <Screen title="List" />;

function Form({ navigation }) {
  const allowLeaving = useLeaveGuard(true);
  function save() {
    allowLeaving();
    navigation.goBack();
  }
  return <Screen title="Form" footer={<Button title="Save" onPress={save} />} />;
}

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function openForm() {
  render(
    <NavigationContainer initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={List} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
      <ConfirmHost />
    </NavigationContainer>,
  );
}

test('it stays until the person agrees to discard', async () => {
  openForm();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('Form')).toBeTruthy();

  await press('Back');
  await press('Discard');
  expect(await screen.findByText('List')).toBeTruthy();
  expect(screen.queryByText('Form')).toBeNull();
});

test('it leaves without asking once the work is saved', async () => {
  openForm();
  await press('Save');
  expect(await screen.findByText('List')).toBeTruthy();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
