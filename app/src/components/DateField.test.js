// The date and time fields on each phone's own picker.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from './DateField';
import TimeField from './TimeField';

function openPicker(label) {
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}, `) }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("a day goes in and comes out as the phone's own date, within its limits", () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-01-06" min="2026-12-07" max="2027-01-06" onChange={onChange} />);

  const picker = openPicker('Date');
  expect(picker).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 6),
    minimumDate: new Date(2026, 11, 7),
    maximumDate: new Date(2027, 0, 6),
  });
  picker.onValueChange({}, new Date(2027, 0, 2, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2027-01-02');
});

test('a time goes in and comes out as hours and minutes', () => {
  const onChange = jest.fn();
  render(<TimeField label="Time" value="14:30" onChange={onChange} />);

  const picker = openPicker('Time');
  expect([picker.mode, picker.value.getHours(), picker.value.getMinutes()]).toEqual(['time', 14, 30]);
  picker.onValueChange({}, new Date(2027, 0, 2, 9, 5));
  expect(onChange).toHaveBeenCalledWith('09:05');
});
