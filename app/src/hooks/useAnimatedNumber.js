// An animated value that travels to `target`, or jumps there when motion is reduced.
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import useReducedMotion from './useReducedMotion';

const EASINGS = { settle: Easing.out(Easing.cubic), pop: Easing.out(Easing.back(1.8)), even: Easing.linear };

export default function useAnimatedNumber(
  target,
  { from = target, duration = 180, delay = 0, easing = 'settle' } = {},
) {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));

  useEffect(() => {
    if (reduced) return value.setValue(target);
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      delay,
      easing: EASINGS[easing],
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, duration, delay, easing, reduced]);

  return value;
}
