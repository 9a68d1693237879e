// A centred card over a scrim, clear of the keyboard and the safe areas.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radius, shadows, sizes, space } from '../theme';
import DialogWindow from './DialogWindow';

export default function DialogFrame({ label, onClose, overlay, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <DialogWindow label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.area, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.card} onAccessibilityEscape={onClose}>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </DialogWindow>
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
