// The frame of the live map, which takes the height that the numbers leave. A `status` lies in its corner.
import { StyleSheet, View } from 'react-native';
import { Route } from '../../../components/icons';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { colors, layout, radius, space } from '../../../theme';

export default function MapPanel({ placeholder, status, compact, children }) {
  return (
    <View style={[styles.panel, compact && styles.compact]}>
      {children ?? (
        <>
          <Route size={40} strokeWidth={1.5} color={colors.fieldBorder} />
          <Text align="center">{placeholder}</Text>
        </>
      )}
      {status && (
        <View role="status" aria-live="polite" style={styles.status}>
          <Pill {...status} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: 240,
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  compact: { minHeight: 112 },
  status: { position: 'absolute', top: space.md, left: space.md },
});
