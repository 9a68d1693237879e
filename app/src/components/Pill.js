// A small fact or status on a tinted pill.
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../theme';
import Text from './Text';

export default function Pill({ label, icon: Icon, tone = 'neutral', onFill, style }) {
  const ink = onFill ? colors.white : tones[tone].ink;
  return (
    <View style={[styles.pill, { backgroundColor: onFill ? colors.darkVeil : tones[tone].tint }, style]}>
      {Icon && <Icon size={13} color={ink} />}
      <Text variant="caption" weight="600" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
