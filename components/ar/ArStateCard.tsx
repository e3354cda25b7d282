import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { useDependencies } from '@/lib/dependencies';
import { useLocationConditions } from '@/lib/hooks/useLocationConditions';
import { useRefreshFeeds } from '@/lib/hooks/useRadarFeeds';
import { useVantagePoint } from '@/lib/hooks/useVantagePoint';
import type { RadarFeed } from '@/lib/radar/radarFeed';
import { useDeviceStore } from '@/lib/stores/deviceStore';

function MissingVantageMessage(): ReactNode {
  const router = useRouter();
  const { permissions } = useDependencies();
  const { locationSource, areServicesOff } = useLocationConditions();
  const isFixOverdue = useDeviceStore((state) => state.fixStatus === 'overdue');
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
      description={isFixOverdue ? 'This can be slow indoors. Keep waiting, or place it by hand.' : undefined}
    >
      {isFixOverdue && mapButton}
    </StateMessage>
  );
}

/** Says why there is no rain to draw, and what to do about it. */
export function ArStateCard({ feed }: { feed: RadarFeed | null }): ReactNode {
  const vantage = useVantagePoint();
  const refreshFeeds = useRefreshFeeds();

  if (!vantage || !feed) return <MissingVantageMessage />;
  if (feed.status === 'loading') return <StateMessage icon="spinner" title="Loading radar" />;
  return (
    <StateMessage
      icon={feed.isNotReporting ? 'radio-outline' : 'cloud-offline-outline'}
      title="No radar data available"
      description={
        feed.isNotReporting ? 'This radar has no recent images.' : 'Check your connection and try again.'
      }
    >
      <Button label="Retry" onPress={refreshFeeds} />
    </StateMessage>
  );
}
