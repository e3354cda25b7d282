import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { resetHeadingOffset, useHeadingOffsetStore } from '@/lib/stores/headingOffsetStore';
import { describeHeadingOffset } from '@/lib/text/alignmentLabels';

export function HeadingOffsetChip(): ReactNode {
  const label = useHeadingOffsetStore(({ offsetDeg }) => describeHeadingOffset(offsetDeg));
  if (!label) return null;
  return (
    <Chip
      icon="close-circle"
      label={label}
      accessibilityHint="Resets the heading"
      onPress={resetHeadingOffset}
    />
  );
}
