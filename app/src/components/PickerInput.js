// The phone's own date or time picker: a compact control on iOS, a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { localDay, localInstant } from '@wellbeing/rules/days';
import { Platform, StyleSheet } from 'react-native';
import { formatDate, formatTime, toDate } from '../data/format';
import { colors, layout } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

const MODES = {
  date: { read: toDate, write: localDay, show: formatDate },
  time: {
    read: (time) => toDate(`2000-01-01T${time}`),
    write: (date) => localInstant(date).slice(11, 16),
    show: formatTime,
  },
};

export default function PickerInput({ mode, label, value, onChange, min, max }) {
  const { read, write, show } = MODES[mode];
  const picker = {
    mode,
    value: value ? read(value) : new Date(),
    minimumDate: min && read(min),
    maximumDate: max && read(max),
    onValueChange: (_event, date) => onChange(write(date)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker {...picker} accessibilityLabel={label} display="compact" accentColor={colors.brand} />
    );
  }

  // iOS's control can't be empty, so the first press gives it a value to show.
  const open = () =>
    Platform.OS === 'ios' ? onChange(write(picker.value)) : DateTimePickerAndroid.open(picker);
  const shown = value ? show(picker.value) : `Choose a ${mode}`;
  return (
    <Touchable label={`${label}, ${shown}`} onPress={open} style={styles.target}>
      <Text variant="reading">{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { ...layout.grow, justifyContent: 'center' },
});
