// A labelled button. While busy it shows a spinner and ignores presses.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useRoom';
import { colors, layout, radius, shadows, sizes, space, tones } from '../theme';
import Gradient from './Gradient';
import Text from './Text';
import Touchable from './Touchable';

function inkOf(variant, tone) {
  if (variant === 'destructive') return colors.danger;
  if (variant === 'light') return colors.immersive;
  return variant === 'secondary' || variant === 'plain' ? tones[tone].ink : colors.white;
}

export default function Button({
  title,
  label = title,
  variant = 'main',
  tone = 'brand',
  icon: Icon,
  trailingIcon: TrailingIcon,
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const ink = disabled ? colors.hint : inkOf(variant, tone);
  const isBare = variant === 'plain' || variant === 'destructive';
  const hasIcons = !useIsLargeText();
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        variant === 'main' && tone === 'brand' && shadows.button,
        variant === 'secondary' && { borderColor: ink },
        small && styles.small,
        disabled && !isBare && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'main' && !disabled && <Gradient colors={tones[tone].fill} style={styles.fill} />}
      <View style={[styles.content, busy && styles.hidden]}>
        {hasIcons && Icon && <Icon size={small ? 16 : sizes.icon} color={ink} />}
        <Text variant={small ? 'label' : 'strong'} color={ink} align="center" style={styles.title}>
          {title}
        </Text>
        {hasIcons && TrailingIcon && <TrailingIcon size={small ? 16 : sizes.icon} color={ink} />}
      </View>
      {busy && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const pill = { minHeight: 56, borderRadius: radius.pill };

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1 },
  flow: { ...pill, backgroundColor: colors.action },
  light: { ...pill, backgroundColor: colors.white },
  outline: { ...pill, borderWidth: 1.5, borderColor: colors.white },
  small: { minHeight: sizes.target, paddingHorizontal: space.md },
  disabled: { backgroundColor: colors.border, borderColor: colors.border, boxShadow: 'none' },
  fill: { ...layout.cover, borderRadius: radius.field },
  content: { ...layout.centred, flexDirection: 'row', gap: space.sm },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
