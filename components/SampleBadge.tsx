import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { patchSettings } from '@/lib/stores/settingsStore';

export function SampleBadge({ onTurnOff }: { onTurnOff?: () => void }): ReactNode {
  function turnOffSampleData(): void {
    onTurnOff?.();
    patchSettings({ sampleData: false });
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
