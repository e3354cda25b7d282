import type { ReactNode } from 'react';

import { MaxFontScaleContext } from './AppText';

/** Controls over the camera and the map cannot scroll, and larger text would cover the crosshair. */
const MAX_FONT_SCALE = 1.3;

export function FontScaleLimitProvider({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
