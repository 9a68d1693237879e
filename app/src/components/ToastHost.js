// Draws the current toast above the tab bar, a footer or the keyboard, and lets touches through.
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToast } from '../stores/toast';
import { colors, layout, radius, shadows, sizes, space, tones } from '../theme';
import { CircleAlert, CircleCheck } from './icons';
import Text from './Text';

const SHOWN_MS = 3000;
const READING_MS_PER_CHARACTER = 40;
const ABOVE_BARS = 92;
// A phone is told by `toast()`, and Android would say it twice.
const LIVE = Platform.select({ web: 'polite' });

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
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View aria-live={LIVE} style={[styles.area, { marginBottom: bottom + ABOVE_BARS }]}>
        {current && (
          <View style={styles.toast}>
            <Icon size={sizes.icon} color={tones[current.tone].bright[1]} style={styles.icon} />
            <Text weight="500" color={colors.white} style={styles.message}>
              {current.message}
            </Text>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { ...layout.cover, justifyContent: 'flex-end', pointerEvents: 'none' },
  area: { alignItems: 'center', marginHorizontal: space.xl },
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
