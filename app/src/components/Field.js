// Puts a label above a form control, and its error or hint below.
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, layout, space } from '../theme';
import { CircleAlert } from './icons';
import Text from './Text';

export default function Field({ label, error, hint, counter, style, children }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.notes}>
          {error ? <CircleAlert size={16} color={colors.danger} /> : null}
          <Text
            key={error ? 'error' : 'hint'}
            variant="caption"
            style={layout.grow}
            {...(error && { role: 'alert', tone: 'danger', 'aria-live': 'polite' })}
          >
            {error || hint}
          </Text>
          {counter ? <Text variant="caption">{counter}</Text> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  notes: { flexDirection: 'row', gap: 6 },
});
