import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { usePinPlacement } from '@/lib/hooks/location/usePinPlacement';
import { needsManualPlacement } from '@/lib/location/locationConditions';

export function MapUnavailableMessage(): ReactNode {
  const router = useRouter();
  const { openPlacementScreen } = usePinPlacement();
  const needsPin = needsManualPlacement(useLocationConditions());
  const advice = needsPin
    ? 'Choose a radar near you to see the rain from its site.'
    : 'You can still choose a radar and a location source in Settings.';

  return (
    <ScrollScreen isStandalone>
      <StateMessage
        icon="map-outline"
        title="The map isn’t available"
        description={`This copy of Rainward was built without a Google Maps key. ${advice}`}
      >
        {needsPin ? (
          <Button label="Choose a radar" onPress={openPlacementScreen} />
        ) : (
          <Button label="Open Settings" onPress={() => router.navigate('/settings')} />
        )}
      </StateMessage>
    </ScrollScreen>
  );
}
