// Stands in for the system's date picker. On iOS fire its events; on Android, call what `open` was given.
import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export const resetFake = () => DateTimePickerAndroid.open.mockClear();

export default function DateTimePicker(props) {
  return <View accessible {...props} />;
}
