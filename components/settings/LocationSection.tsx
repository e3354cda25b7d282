import type { ReactNode } from 'react';

import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { OptionRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useIsScreenActive } from '@/lib/hooks/app/useIsScreenActive';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useChooseLocationSource } from '@/lib/hooks/location/useChooseLocationSource';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { usePinPlacement } from '@/lib/hooks/location/usePinPlacement';
import { describeLocation, LOCATION_SOURCE_LABELS } from '@/lib/text/locationLabels';

export function LocationSection(): ReactNode {
  const conditions = useLocationConditions();
  const chooseLocationSource = useChooseLocationSource();
  const { hasMap } = usePinPlacement();
  const nowMs = useMinuteClock(useIsScreenActive());
  const sourceOptions = [
    { source: 'gps', description: 'Most accurate, and best outdoors' },
    { source: 'network', description: 'Works indoors, and uses less battery' },
    {
      source: 'manual',
      description: hasMap ? 'A point that you place on the map' : 'The site of a radar that you choose',
    },
  ] as const;

  return (
    <Section title="Location source" footer={describeLocation(conditions, nowMs)}>
      {sourceOptions.map(({ source, description }) => (
        <OptionRow
          key={source}
          icon={LOCATION_SOURCE_ICONS[source]}
          label={LOCATION_SOURCE_LABELS[source]}
          description={description}
          isSelected={source === conditions.locationSource}
          onSelect={() => chooseLocationSource(source)}
        />
      ))}
    </Section>
  );
}
