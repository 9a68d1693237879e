// The short message that shows for a few seconds after an action.
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToast = create(() => ({ current: null }));

export function toast(message, { tone = 'success' } = {}) {
  useToast.setState({ current: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissToast = () => useToast.setState({ current: null });
