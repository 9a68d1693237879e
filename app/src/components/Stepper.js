// A number between a minus and a plus button.
import { StyleSheet, View } from 'react-native';
import { colors, layout, tones } from '../theme';
import Field from './Field';
import IconButton from './IconButton';
import { Minus, Plus } from './icons';
import Text from './Text';

export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  format = String,
  tone = 'brand',
  error,
}) {
  const { ink, tint } = tones[tone];
  const look = { color: ink, background: tint, size: 48, style: styles.button };
  return (
    <Field label={label} error={error}>
      <View style={layout.row}>
        <IconButton
          {...look}
          icon={Minus}
          label={`Decrease ${label.toLowerCase()}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="number" aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <IconButton
          {...look}
          icon={Plus}
          label={`Increase ${label.toLowerCase()}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: 1, borderColor: colors.border },
  value: { ...layout.grow, textAlign: 'center' },
});
