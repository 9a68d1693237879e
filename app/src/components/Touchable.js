// The base of every control: a role, a 44-point target, and a dimming while pressed.
import { Platform, Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';

export default function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // Browsers press only buttons with the space bar; switches, radios and tabs need it too.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.72 },
});
