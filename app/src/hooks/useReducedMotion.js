// Whether the person has asked their device for less motion.
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create((set) => {
  const update = (reduced) => set({ reduced });
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { reduced: false };
});

export default function useReducedMotion() {
  return useMotion((state) => state.reduced);
}
