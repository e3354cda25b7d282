import type { ReactNode } from 'react';

import type { RainCanvasProps } from '@/components/ar/rainCanvasProps';
import { Touchable } from '@/components/ui/Touchable';

import { PlanCanvas } from './PlanCanvas';

const DIAMETER = 80;
const SMALL_DIAMETER = 60;

/** Below this viewport side, the nowcast card's text is too narrow beside `DIAMETER`. */
const MIN_REGULAR_VIEWPORT_SIDE = 375;

export function CompactPlanView({
  onExpand,
  ...canvasProps
}: RainCanvasProps & { onExpand: () => void }): ReactNode {
  const { width, height } = canvasProps.geometry.viewport;
  const diameter = Math.min(width, height) < MIN_REGULAR_VIEWPORT_SIDE ? SMALL_DIAMETER : DIAMETER;

  return (
    <Touchable accessibilityLabel="Show the rain from above" onPress={onExpand} hasHaptic>
      <PlanCanvas {...canvasProps} diameter={diameter} isDetailed={false} />
    </Touchable>
  );
}
