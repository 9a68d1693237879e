// One key number with its label: on a white card, or on a tint to sit inside a card.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, shadows, space, tones } from '../theme';
import Text from './Text';

export default function StatTile({ value, unit, label, icon: Icon, tone = 'brand', tinted }) {
  const spoken = `${label}: ${value}${unit ? ` ${unit}` : ''}`;
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      style={[styles.tile, tinted ? { backgroundColor: tones[tone].tint } : styles.white]}
    >
      {Icon && <Icon size={22} color={tones[tone].ink} />}
      <Text variant="number" tone={tone} align="center">
        {value}
        {unit ? <Text style={styles.unit}> {unit}</Text> : null}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...layout.centred,
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.card,
  },
  white: { ...shadows.card, justifyContent: 'flex-start', backgroundColor: colors.card },
  unit: { letterSpacing: 0 },
});
