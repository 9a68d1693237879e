// The circle that swells and sinks with the breath, with a light tap as each phase begins.
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Text from '../../../components/Text';
import useReducedMotion from '../../../hooks/useReducedMotion';
import { colors, layout, radius } from '../../../theme';

const FULL_SIZE = 260;
const EMPTY_SCALE = 0.6;

export default function BreathingCircle({ phase, msLeft, paused }) {
  const fullness = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  const guide = useEffectEvent(() => {
    // Left to the system's setting the circle would jump, so reduced motion fades it in place of moving it.
    const timing = { duration: msLeft, easing: Easing.inOut(Easing.sin), reduceMotion: ReduceMotion.Never };
    fullness.set(withTiming(phase.fullness, timing));
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(phase.cue);
  });

  useEffect(() => {
    if (paused) cancelAnimation(fullness);
    else guide();
  }, [phase.endsAtMs, paused, fullness]);

  const breath = useAnimatedStyle(() => {
    const share = EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness.get();
    return isMotionReduced
      ? { opacity: fullness.get(), transform: [{ scale: 1 }] }
      : { opacity: 1, transform: [{ scale: share }] };
  });

  return (
    <View style={styles.outline}>
      <Animated.View testID="breathing-circle" style={[styles.circle, breath]} />
      <Text variant="strong" aria-live="polite" color={colors.white}>
        {paused ? 'Paused' : phase.cue}
      </Text>
      <Text variant="number" aria-hidden weight="400" color={colors.white}>
        {Math.ceil(msLeft / 1000)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    ...layout.centred,
    width: FULL_SIZE,
    height: FULL_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.whiteVeil,
  },
  circle: {
    ...layout.cover,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.whiteLine,
    backgroundColor: colors.whiteFaint,
  },
});
