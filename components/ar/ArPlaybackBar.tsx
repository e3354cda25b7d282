import type { ReactNode } from 'react';

import { PlaybackBar } from '@/components/PlaybackBar';
import { PillButton } from '@/components/ui/PillButton';
import type { Estimate } from '@/lib/hooks/ar/useEstimate';
import type { Playback } from '@/lib/hooks/usePlayback';
import { formatLead } from '@/lib/text/format';

interface ArPlaybackBarProps {
  /** Of the observed frames. */
  playback: Playback;
  estimate: Estimate;
  isRefreshing: boolean | undefined;
}

export function ArPlaybackBar({ playback, estimate, isRefreshing }: ArPlaybackBarProps): ReactNode {
  if (estimate.scene) {
    const sliderText = { label: 'Estimate time', value: formatLead(estimate.scene.leadMin) };
    return (
      <PlaybackBar playback={estimate.playback} isRefreshing={isRefreshing} sliderText={sliderText}>
        <PillButton label="Back to now" onPress={estimate.toggleEstimate} />
      </PlaybackBar>
    );
  }
  return (
    <PlaybackBar playback={playback} isRefreshing={isRefreshing}>
      {estimate.isAvailable && (
        <PillButton
          label="Next 30 min"
          accessibilityHint="Shows an estimate of where the rain will be"
          onPress={estimate.toggleEstimate}
        />
      )}
    </PlaybackBar>
  );
}
