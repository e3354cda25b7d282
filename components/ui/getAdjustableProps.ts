import type { ViewProps } from 'react-native';

/** Returns the props that let a screen reader step a view up (`direction` 1) or down (−1). */
export function getAdjustableProps(
  accessibilityLabel: string,
  onAdjust: (direction: number) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityLabel,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
