// Plain upright bars over short labels, with a grey stub where there is nothing.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones } from '../theme';
import Gradient from './Gradient';
import Text from './Text';

const STUB_HEIGHT = 4;

export default function BarChart({ label, bars, format = String, tone = 'brand', height = 100 }) {
  const highest = Math.max(...bars.map((bar) => bar.value));
  const spoken = bars.map((bar) => `${bar.label} ${format(bar.value)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken}`} style={styles.chart}>
      {bars.map((bar, index) => (
        <View key={index} style={styles.column}>
          {bar.value > 0 && <Text variant="tiny">{format(bar.value)}</Text>}
          {bar.value > 0 ? (
            <Gradient
              colors={tones[tone].bright}
              direction="down"
              style={[styles.bar, { height: Math.max(STUB_HEIGHT, (height * bar.value) / highest) }]}
            />
          ) : (
            <View style={[styles.bar, styles.stub]} />
          )}
          <Text variant="tiny" numberOfLines={1}>
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  column: { ...layout.grow, alignItems: 'center', gap: space.xs },
  bar: { width: 20, maxWidth: '100%', borderRadius: radius.bar },
  stub: { height: STUB_HEIGHT, backgroundColor: colors.border },
});
