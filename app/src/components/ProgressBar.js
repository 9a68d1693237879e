// A thin bar filled to a percentage, with a paler stretch for what is still pending.
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../theme';
import Gradient from './Gradient';
import { clampPercent, progressRole } from './progress';

export default function ProgressBar({ label, percent, pendingPercent, tone = 'brand', height = 8, onFill }) {
  const stops = onFill ? [colors.white, colors.white] : tones[tone].bright;
  const stretch = (share) => ({ width: `${clampPercent(share)}%` });
  return (
    <View {...progressRole(label, percent)} style={[styles.track, { height }, onFill && styles.onFill]}>
      {pendingPercent > 0 && (
        <Gradient colors={stops} style={[styles.fill, styles.pending, stretch(percent + pendingPercent)]} />
      )}
      <Gradient colors={stops} style={[styles.fill, stretch(percent)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  onFill: { backgroundColor: colors.whiteVeil },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  pending: { opacity: 0.4 },
});
