import type { ReactNode } from 'react';

import { MAX_FLOATING_FONT_SCALE } from '@/constants/theme';

import { MaxFontScaleContext } from './AppText';

export function FontScaleLimitProvider({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_FLOATING_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
