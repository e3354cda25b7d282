import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDependencies } from '@/lib/dependencies';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { useDeviceStore } from '@/lib/stores/deviceStore';

export function MissingVantageMessage(): ReactNode {
  const router = useRouter();
  const { permissions } = useDependencies();
  const { locationSource, areServicesOff } = useLocationConditions();
  const hasFixTimedOut = useDeviceStore((state) => state.fixStatus === 'timedOut');
  const mapButton = <Button label="Place on map" onPress={() => router.navigate('/map')} />;

  if (locationSource === 'manual') {
    return (
      <StateMessage
        icon="location-outline"
        title="Where are you?"
        description="Place your vantage point to see the rain from there."
      >
        {mapButton}
      </StateMessage>
    );
  }
  if (areServicesOff) {
    return (
      <StateMessage
        icon="location-outline"
        title="Location is turned off"
        description="Turn it on, or place your vantage point by hand."
      >
        <Button label="Turn on" variant="secondary" onPress={permissions.openLocationSettings} />
        {mapButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="spinner"
      title="Finding your location"
      description={
        hasFixTimedOut ? 'This can be slow indoors. Keep waiting, or place it by hand.' : undefined
      }
    >
      {hasFixTimedOut && mapButton}
    </StateMessage>
  );
}
