// The form's duration: common lengths in one tap, or any length typed.
import { Platform, StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import { Clock } from '../../../components/icons';
import TextField from '../../../components/TextField';
import { formatDuration } from '../../../data/format';
import { useIsLargeText } from '../../../hooks/useRoom';
import { space } from '../../../theme';
import { PRESET_MINUTES } from '../entryForm';

// A number pad has no colon and no "h".
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

export default function DurationField({ form }) {
  const { durationSec } = form.activity;
  const isLarge = useIsLargeText();
  const setText = form.change('duration');
  const isPlainMinutes = /^\d*$/.test(form.fields.duration.trim()) && durationSec < 3600;
  const reading = durationSec ? `= ${formatDuration(durationSec)}` : undefined;

  return (
    <View style={styles.field}>
      <TextField
        label="Duration"
        icon={Clock}
        placeholder="45, 1:30 or 1h 30"
        suffix={isPlainMinutes ? 'min' : reading}
        keyboardType={KEYBOARD}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        value={form.fields.duration}
        error={form.errors.durationSec}
        onChangeText={setText}
      />
      <View role="radiogroup" aria-label="Common lengths" style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => (
          <View key={minutes} style={[styles.preset, isLarge && styles.widePreset]}>
            <Chip
              stretched
              role="radio"
              tone="body"
              label={`${minutes} min`}
              selected={durationSec === minutes * 60}
              onPress={() => setText(String(minutes))}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  preset: { flexGrow: 1, flexBasis: '30%' },
  widePreset: { flexBasis: '45%' },
});
