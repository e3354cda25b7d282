import type { ReactNode } from 'react';

import { updateSettings } from '@/lib/stores/settingsStore';

import { Chip } from './Chip';

export function SampleBadge({ onTurnOff }: { onTurnOff?: () => void }): ReactNode {
  function turnOffSampleData(): void {
    onTurnOff?.();
    updateSettings({ sampleData: false });
  }

  return (
    <Chip
      icon="close-circle"
      label="SAMPLE DATA"
      accessibilityHint="Turns sample data off"
      isHighlighted
      onPress={turnOffSampleData}
    />
  );
}
