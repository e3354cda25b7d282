import { useEffect } from 'react';

import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { dispatchMapCameraAction } from '@/lib/stores/mapCameraStore';

/** Sends the vantage point and the active product to the map camera, also while the map is hidden. */
export function useFollowTargetSync(isMapVisible: boolean): void {
  const vantage = useVantagePoint();
  const product = useActiveProduct();

  useEffect(() => {
    dispatchMapCameraAction({ type: 'updateTarget', target: { vantage, product }, isMapVisible });
  }, [vantage, product, isMapVisible]);
}
