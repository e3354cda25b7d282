import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import type { GroundLocation, RainSampler } from '@/lib/rain/rainSampler';
import { getTurnDirection } from '@/lib/rain/turnDirection';

const TURNS = {
  left: { icon: 'arrow-back', label: 'Turn left' },
  right: { icon: 'arrow-forward', label: 'Turn right' },
  ahead: { icon: 'arrow-up', label: 'Straight ahead' },
} as const;

interface TurnArrowProps {
  sampler: RainSampler;
  /** A wet cell of `sampler`. */
  target: GroundLocation;
  throttledAttitudeStore: ThrottledAttitudeStore;
}

export function TurnArrow({ sampler, target, throttledAttitudeStore }: TurnArrowProps): ReactNode {
  const turn = useStore(
    throttledAttitudeStore,
    ({ attitude }) => attitude && TURNS[getTurnDirection(sampler, target, attitude.headingDeg)],
  );
  if (!turn) return null;

  return (
    <View accessible role="img" accessibilityLabel={turn.label}>
      <Icon name={turn.icon} color="text" />
    </View>
  );
}
