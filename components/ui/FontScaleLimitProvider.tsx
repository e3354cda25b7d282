import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getMaxFloatingFontScale } from '@/lib/sky/floatingFontScale';

import { MaxFontScaleContext } from './AppText';

export function FontScaleLimitProvider({ children }: { children: ReactNode }): ReactNode {
  const maxFontScale = getMaxFloatingFontScale(useWindowDimensions());
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
