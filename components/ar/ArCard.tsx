import type { ReactNode } from 'react';

import type { SunDirection } from '@/lib/attitude/sunDirection';
import type { ArMode } from '@/lib/hooks/ar/useArMode';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';

import { AlignmentCard } from './alignment/AlignmentCard';
import { NowcastCard } from './NowcastCard';
import { CompactPlanView } from './plan/CompactPlanView';
import type { RainCanvasProps } from './rainCanvasProps';
import { TurnArrow } from './TurnArrow';

interface ArCardProps extends RainCanvasProps {
  mode: ArMode;
  sun: SunDirection | null;
  throttledAttitudeStore: ThrottledAttitudeStore;
}

/** The card in the bottom panel: the nowcast, or the instructions for aligning the compass. */
export function ArCard({ mode, sun, throttledAttitudeStore, ...canvasProps }: ArCardProps): ReactNode {
  const { nowcast, scene, target } = canvasProps.rain;
  if (mode.isAligning) {
    return (
      <AlignmentCard
        sun={sun}
        throttledAttitudeStore={throttledAttitudeStore}
        onDone={mode.toggleAlignment}
      />
    );
  }
  if (!nowcast) return null;

  return (
    <NowcastCard
      nowcast={nowcast}
      isCompact={canvasProps.geometry.arrangement !== 'tall'}
      planView={mode.isSkyVisible && <CompactPlanView {...canvasProps} onExpand={mode.expandPlanView} />}
      turnArrow={
        target && (
          <TurnArrow
            sampler={scene.sampler}
            target={target}
            throttledAttitudeStore={throttledAttitudeStore}
          />
        )
      }
    />
  );
}
