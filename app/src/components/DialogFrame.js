// A centred card over a scrim, clear of the keyboard and the safe areas.
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useReducedMotion from '../hooks/useReducedMotion';
import { colors, layout, radius, shadows, sizes, space } from '../theme';

export default function DialogFrame({ label, onClose, overlay, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const reduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.area, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.card} onAccessibilityEscape={onClose}>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  area: { ...layout.centred, flex: 1, padding: space.xl },
  card: {
    ...shadows.dialog,
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
});
