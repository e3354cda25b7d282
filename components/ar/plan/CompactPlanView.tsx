import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';

import { PlanCanvas, type PlanViewProps } from './PlanCanvas';

const DIAMETER = 80;
const SMALL_DIAMETER = 60;

/** A viewport with a shorter side than this leaves the nowcast card's text too little room beside `DIAMETER`. */
const MIN_REGULAR_VIEWPORT_SIDE = 375;

export function CompactPlanView({
  onExpand,
  ...planProps
}: PlanViewProps & { onExpand: () => void }): ReactNode {
  const { width, height } = planProps.viewport;
  const diameter = Math.min(width, height) < MIN_REGULAR_VIEWPORT_SIDE ? SMALL_DIAMETER : DIAMETER;

  return (
    <Touchable accessibilityLabel="Show the rain from above" onPress={onExpand} hasHaptic>
      <PlanCanvas {...planProps} diameter={diameter} isDetailed={false} />
    </Touchable>
  );
}
