// The outlined box round an input, showing focus and errors.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, sizes, space, tones } from '../theme';

export default function InputBox({ icon: Icon, focused, invalid, style, children }) {
  return (
    <View style={[styles.box, style, focused && styles.focused, invalid && styles.invalid]}>
      {Icon && <Icon size={sizes.icon} color={colors.hint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.row,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.brand,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: { borderColor: colors.danger, backgroundColor: tones.danger.tint },
});
