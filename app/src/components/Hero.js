// A gradient panel with two faint circles, for white text.
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radius, space, tones } from '../theme';
import Gradient from './Gradient';

export default function Hero({ tone, style, children }) {
  return (
    <Gradient colors={tones[tone]?.fill ?? gradients.hero} direction="diagonal" style={[styles.hero, style]}>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.xl, overflow: 'hidden', borderRadius: radius.tile },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.whiteFaint },
  upper: { top: -70, right: -50, width: 160, height: 160 },
  lower: { bottom: -70, left: -40, width: 110, height: 110 },
});
