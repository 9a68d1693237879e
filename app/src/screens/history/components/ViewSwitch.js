// Switches History between its list, its calendar and its chart.
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { Calendar, ChartColumn, List } from '../../../components/icons';
import { colors, radius, shadows, tones } from '../../../theme';

const VIEWS = [
  { id: 'list', label: 'List', icon: List },
  { id: 'calendar', label: 'Calendar', icon: Calendar },
  { id: 'chart', label: 'Weekly chart', icon: ChartColumn },
];

export default function ViewSwitch({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="View" style={styles.group}>
      {VIEWS.map(({ id, label, icon }) => (
        <IconButton
          key={id}
          role="radio"
          aria-checked={id === value}
          label={label}
          icon={icon}
          color={id === value ? colors.white : colors.hint}
          background={id === value ? tones.brand.ink : undefined}
          style={styles.choice}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    ...shadows.card,
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  choice: { borderRadius: radius.card - 2 },
});
