// The disc that springs in when something is done, with a star that pops on its corner.
import { Animated, StyleSheet } from 'react-native';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { colors, layout, radius, shadows, tones } from '../theme';
import Gradient from './Gradient';
import { Star } from './icons';

export default function FinishEmblem({ icon: Icon, tone = 'brand' }) {
  const discScale = useAnimatedNumber(1, { from: 0, duration: 420, delay: 100, easing: 'pop' });
  const starScale = useAnimatedNumber(1, { from: 0, duration: 320, delay: 450, easing: 'pop' });
  return (
    <Animated.View aria-hidden style={[styles.emblem, { transform: [{ scale: discScale }] }]}>
      <Gradient colors={tones[tone].bright} direction="down" style={styles.disc}>
        <Icon size={56} strokeWidth={1.75} color={colors.white} />
      </Gradient>
      <Animated.View style={[styles.star, { transform: [{ scale: starScale }] }]}>
        <Star size={20} color={colors.white} fill={colors.white} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignSelf: 'center' },
  disc: { ...layout.centred, ...shadows.header, width: 120, height: 120, borderRadius: radius.pill },
  star: {
    ...layout.centred,
    position: 'absolute',
    top: -4,
    right: -4,
    width: 44,
    height: 44,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.pill,
    backgroundColor: colors.star,
  },
});
