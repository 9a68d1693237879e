// Plain upright bars over short labels, with a grey stub where there is nothing.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones } from '../theme';
import Gradient from './Gradient';
import Text from './Text';

const STUB_HEIGHT = 4;
// A column can't widen, so its words grow only a little.
const SMALL_PRINT = { variant: 'tiny', align: 'center', maxFontSizeMultiplier: 1.25 };

export default function BarChart({ label, bars, format = String, tone = 'brand', height = 100 }) {
  const highest = Math.max(...bars.map((bar) => bar.value));
  const spoken = bars.map((bar) => `${bar.label} ${format(bar.value)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken}`} style={styles.chart}>
      <View style={styles.bars}>
        {bars.map((bar, index) => (
          <View key={index} style={styles.column}>
            {bar.value > 0 && <Text {...SMALL_PRINT}>{format(bar.value)}</Text>}
            {bar.value > 0 ? (
              <Gradient
                colors={tones[tone].bright}
                direction="down"
                style={[styles.bar, { height: Math.max(STUB_HEIGHT, (height * bar.value) / highest) }]}
              />
            ) : (
              <View style={[styles.bar, styles.stub]} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        {bars.map((bar, index) => (
          <Text key={index} {...SMALL_PRINT} style={layout.grow}>
            {bar.label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  labels: { flexDirection: 'row', gap: 2 },
  column: { ...layout.grow, alignItems: 'center', gap: space.xs },
  bar: { width: 20, maxWidth: '100%', borderRadius: radius.bar },
  stub: { height: STUB_HEIGHT, backgroundColor: colors.border },
});
