// A round button that shows only an icon; its label is for screen readers.
import { StyleSheet } from 'react-native';
import { colors, layout, radius, sizes } from '../theme';
import Touchable from './Touchable';

export default function IconButton({
  icon: Icon,
  color = colors.label,
  background,
  size = sizes.target,
  disabled,
  style,
  ...props
}) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, { width: size, height: size, backgroundColor: background }, style]}
      {...props}
    >
      <Icon size={size / 2} color={disabled ? colors.disabled : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...layout.centred, borderRadius: radius.pill },
});
