// A choice of one from a few chips, which wrap or scroll sideways.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useRoom';
import { space } from '../theme';
import Chip from './Chip';

export default function ChipRow({ label, options, value, onChange, tone, scroll }) {
  // With large text, most of the choices would be out of sight.
  const isLarge = useIsLargeText();
  const scrolls = scroll && !isLarge;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, scrolls ? styles.inset : styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          tone={option.tone ?? tone}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.xl },
  edgeToEdge: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
});
