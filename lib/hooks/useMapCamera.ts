import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapHandle } from '@/lib/dependencies';
import { getSquareBounds } from '@/lib/geo/bounds';
import { AUSTRALIA_REGION, getRegionAround, type MapRegion } from '@/lib/geo/mapRegion';
import { getSelectionPoint } from '@/lib/radar/selectRadar';
import { useMapFocusStore } from '@/lib/stores/mapFocusStore';

import { useActiveProduct } from './useActiveProduct';
import { useVantagePoint } from './useVantagePoint';

export interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  initialRegion: MapRegion;
  /** Centres the map on the vantage point, now and whenever that moves over 5 km. */
  followVantage: () => void;
  /** Leaves the map where the user puts it, until the map is next hidden. */
  stopFollowing: () => void;
}

export function useMapCamera(isMapVisible: boolean): MapCamera {
  const vantage = useVantagePoint();
  const product = useActiveProduct();
  const vantageRegion =
    vantage && product
      ? getRegionAround(vantage, getSquareBounds(product.radar, product.rangeKm))
      : AUSTRALIA_REGION;

  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(vantageRegion);
  const isFollowing = useRef(true);
  const trackedPoint = useRef(vantage);

  function followVantage(): void {
    isFollowing.current = true;
    if (vantage) mapRef.current?.animateToRegion(vantageRegion);
  }

  const handleVantageMove = useEffectEvent(() => {
    if (isFollowing.current) followVantage();
  });

  useEffect(() => {
    if (!isMapVisible) {
      isFollowing.current = true;
    } else if (getSelectionPoint(trackedPoint.current, vantage) !== trackedPoint.current) {
      trackedPoint.current = vantage;
      handleVantageMove();
    }
  }, [isMapVisible, vantage]);

  useEffect(
    () =>
      useMapFocusStore.subscribe(({ region }) => {
        isFollowing.current = false;
        if (region) mapRef.current?.animateToRegion(region);
      }),
    [],
  );

  return {
    mapRef,
    initialRegion,
    followVantage,
    stopFollowing() {
      isFollowing.current = false;
    },
  };
}
