import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 4000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  useToastStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
