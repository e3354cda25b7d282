import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StateMessage } from '@/components/StateMessage';
import { useDependencies } from '@/lib/dependencies';
import { useIsMapVisible } from '@/lib/hooks/useIsMapVisible';

import { RadarMap } from './RadarMap';

export function MapScreen(): ReactNode {
  const router = useRouter();
  const { map } = useDependencies();
  const isVisible = useIsMapVisible();

  // Native tabs mount every tab at launch. The map waits for its first visit, then keeps its position.
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);

  if (map) return hasBeenVisible && <RadarMap map={map} isVisible={isVisible} />;
  return (
    <ScrollScreen isStandalone>
      <StateMessage
        icon="map-outline"
        title="The map isn’t available"
        description="This copy of Rainward was built without a Google Maps key. You can still choose a radar and a location source in Settings."
      >
        <Button label="Open Settings" onPress={() => router.navigate('/settings')} />
      </StateMessage>
    </ScrollScreen>
  );
}
