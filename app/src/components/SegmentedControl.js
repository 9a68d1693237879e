// A choice of one from two to four, side by side under a raised thumb.
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useRoom';
import { colors, layout, radius, shadows, space } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

export default function SegmentedControl({ label, options, value, onChange }) {
  const isLarge = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLarge && styles.wrapping]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLarge ? styles.fitted : styles.equal]}
          >
            <View style={[styles.face, chosen && styles.thumb]}>
              <Text variant="label" align="center" color={chosen ? colors.brand : colors.secondary}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.tile, backgroundColor: colors.track },
  wrapping: { flexWrap: 'wrap' },
  segment: { padding: space.xs, borderRadius: radius.tile },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, maxWidth: '100%' },
  face: { ...layout.centred, flexGrow: 1, padding: space.xs, borderRadius: radius.large },
  thumb: { ...shadows.raised, backgroundColor: colors.card },
});
