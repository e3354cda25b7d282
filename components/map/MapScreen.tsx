import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDependencies } from '@/lib/dependencies';
import { useIsMapVisible } from '@/lib/hooks/map/useIsMapVisible';
import { useMapLayers } from '@/lib/hooks/map/useMapLayers';

import { RadarMap } from './RadarMap';

export function MapScreen(): ReactNode {
  const router = useRouter();
  const { map } = useDependencies();
  const isVisible = useIsMapVisible();
  const layers = useMapLayers(isVisible && map ? 'load' : 'idle');

  // Android detaches a hidden tab, and a reattached map restores each overlay to its first image.
  if (map) return isVisible && <RadarMap map={map} layers={layers} />;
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
