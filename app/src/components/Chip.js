// A pill to press: one of several choices, or a shortcut when `selected` is not given.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones } from '../theme';
import Gradient from './Gradient';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ label, icon: Icon, selected, tone = 'brand', stretched, ...props }) {
  const ink = selected ? colors.white : colors.secondary;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, stretched && styles.stretched]}>
        {selected && <Gradient colors={tones[tone].fill} style={styles.fill} />}
        {Icon && (
          <View>
            <Icon size={16} color={ink} />
          </View>
        )}
        <Text weight="500" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2, borderRadius: radius.pill },
  chip: {
    ...layout.centred,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Its container gives it its width.
  stretched: { paddingHorizontal: space.xs },
  fill: { ...layout.cover, margin: -1, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
