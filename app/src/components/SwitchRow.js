// A row that turns something on or off; the whole row is the switch.
import { Animated, StyleSheet, View } from 'react-native';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { colors, gradients, layout, radius, shadows } from '../theme';
import Gradient from './Gradient';
import Row from './Row';

const THUMB_TRAVEL = 20;

export default function SwitchRow({ value, onChange, ...props }) {
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      label={props.title}
      accessibilityHint={props.hint}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, props.disabled && styles.disabled]}>
          {value ? <Gradient colors={gradients.bright} style={layout.cover} /> : null}
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 51,
    height: 31,
    padding: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  thumb: {
    ...shadows.raised,
    width: 27,
    height: 27,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  disabled: { opacity: 0.4 },
});
