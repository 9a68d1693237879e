// Draws the current toast above the tab bar or a footer, and lets touches through.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../stores/toast';
import { colors, layout, radius, shadows, sizes, space, tones } from '../theme';
import { CircleAlert, CircleCheck } from './icons';
import Text from './Text';

const SHOWN_MS = 3000;
const READING_MS_PER_CHARACTER = 40;
const ABOVE_BARS = 92;

export default function ToastHost() {
  const current = useToast((state) => state.current);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(dismissToast, SHOWN_MS + current.message.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [current]);

  const Icon = current?.tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <View aria-live="polite" style={[styles.area, { bottom: bottom + ABOVE_BARS }]}>
      {current && (
        <View style={styles.toast}>
          <Icon size={sizes.icon} color={tones[current.tone].bright[1]} style={styles.icon} />
          <Text weight="500" color={colors.white} style={styles.message}>
            {current.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...layout.row,
    ...shadows.header,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  icon: { flexShrink: 0 },
  message: { flexShrink: 1, maxWidth: sizes.dialog },
});
