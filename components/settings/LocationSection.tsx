import type { ReactNode } from 'react';

import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { OptionRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useIsScreenActive } from '@/lib/hooks/app/useIsScreenActive';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useChooseLocationSource } from '@/lib/hooks/location/useChooseLocationSource';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { useVantageStore } from '@/lib/stores/vantageStore';
import { joinDetails } from '@/lib/text/format';
import { describePosition, LOCATION_SOURCE_LABELS } from '@/lib/text/locationLabels';

const SOURCE_OPTIONS = [
  { source: 'gps', description: 'Most accurate, and best outdoors' },
  { source: 'network', description: 'Works indoors, and uses less battery' },
  { source: 'manual', description: 'A point that you place on the map' },
] as const;

export function LocationSection(): ReactNode {
  const conditions = useLocationConditions();
  const isAwaitingPermission = useVantageStore((state) => state.isAwaitingPermission);
  const chooseLocationSource = useChooseLocationSource();
  const nowMs = useMinuteClock(useIsScreenActive());
  const footer = joinDetails(
    describePosition(conditions, nowMs),
    isAwaitingPermission && 'GPS and Network need location access',
  );

  return (
    <Section title="Location source" footer={footer}>
      {SOURCE_OPTIONS.map(({ source, description }) => (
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
