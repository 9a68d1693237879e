// Stars that rise or confetti that falls, once, across the whole screen. Nothing when motion is reduced.
import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import useReducedMotion from '../hooks/useReducedMotion';
import { colors, layout, tones } from '../theme';
import { Star } from './icons';

const CONFETTI_COLORS = ['body', 'mind', 'spirit', 'success', 'warning'].flatMap(
  (tone) => tones[tone].bright,
);
const KINDS = {
  stars: { count: 16, smallest: 20, duration: 2800, rises: true },
  confetti: { count: 70, smallest: 7, duration: 4500, rises: false },
};
const MARGIN = 60;

const scatter = ({ count, smallest }) =>
  Array.from({ length: count }, (_, index) => ({
    left: `${((index + Math.random()) * 100) / count}%`,
    size: smallest * (1 + Math.random() * 0.8),
    times: [Math.random() * 0.35, 0.65 + Math.random() * 0.35],
    turn: `${Math.round((Math.random() - 0.5) * 720)}deg`,
    color: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
  }));

export default function Shower({ kind }) {
  const { duration, rises } = KINDS[kind];
  const { height } = useWindowDimensions();
  const [pieces] = useState(() => scatter(KINDS[kind]));
  const time = useAnimatedNumber(1, { from: 0, duration, easing: 'even' });
  if (useReducedMotion()) return null;

  const path = rises ? [height + MARGIN, -MARGIN] : [-MARGIN, height + MARGIN];
  return (
    <View aria-hidden style={styles.sky}>
      {pieces.map(({ left, size, times, turn, color }) => {
        const over = (outputRange) =>
          time.interpolate({ inputRange: times, outputRange, extrapolate: 'clamp' });
        const transform = [{ translateY: over(path) }, { rotate: over(['0deg', turn]) }];
        return (
          <Animated.View key={left} style={[styles.piece, { left, transform }]}>
            {rises ? (
              <Star size={size} strokeWidth={1.5} color={colors.starLine} fill={colors.starFill} />
            ) : (
              <View style={{ width: size, height: size * 0.7, backgroundColor: color }} />
            )}
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...layout.cover, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0 },
});
