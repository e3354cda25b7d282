import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
