import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDependencies } from '@/lib/dependencies';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { usePinPlacement } from '@/lib/hooks/location/usePinPlacement';

const MAP_TEXTS = {
  button: 'Place on map',
  manual: 'Place your vantage point to see the rain from there.',
  servicesOff: 'Turn it on, or place your vantage point by hand.',
  timedOut: 'This can be slow indoors. Keep waiting, or place it by hand.',
};

const RADAR_SITE_TEXTS: typeof MAP_TEXTS = {
  button: 'Choose a radar',
  manual: 'Choose a radar near you to see the rain from its site.',
  servicesOff: 'Turn it on, or see the rain from a radar’s site.',
  timedOut: 'This can be slow indoors. Keep waiting, or see the rain from a radar’s site.',
};

export function MissingVantageMessage(): ReactNode {
  const { permissions } = useDependencies();
  const { locationSource, areServicesOff, hasFixTimedOut } = useLocationConditions();
  const { hasMap, openPlacementScreen } = usePinPlacement();
  const texts = hasMap ? MAP_TEXTS : RADAR_SITE_TEXTS;
  const placementButton = <Button label={texts.button} onPress={openPlacementScreen} />;

  if (locationSource === 'manual') {
    return (
      <StateMessage icon="location-outline" title="Where are you?" description={texts.manual}>
        {placementButton}
      </StateMessage>
    );
  }
  if (areServicesOff) {
    return (
      <StateMessage icon="location-outline" title="Location is turned off" description={texts.servicesOff}>
        <Button label="Turn on" variant="secondary" onPress={permissions.openLocationSettings} />
        {placementButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="spinner"
      title="Finding your location"
      description={hasFixTimedOut ? texts.timedOut : undefined}
    >
      {hasFixTimedOut && placementButton}
    </StateMessage>
  );
}
