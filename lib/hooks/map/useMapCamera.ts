import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapHandle } from '@/lib/dependencies';
import { getSquareBounds } from '@/lib/geo/bounds';
import { AUSTRALIA_REGION, getRegionAround, type MapRegion } from '@/lib/geo/mapRegion';
import type { LatLon } from '@/lib/geo/sphere';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { getSelectionPoint } from '@/lib/radar/selectRadar';
import { useMapCameraStore } from '@/lib/stores/mapCameraStore';

interface MapCamera {
  mapViewProps: {
    ref: RefObject<MapHandle | null>;
    initialRegion: MapRegion;
    onMapReady: () => void;
    onRegionChangeComplete: (region: MapRegion) => void;
  };
  /** Centres the map on the vantage point, now and whenever that moves over 5 km. */
  followVantage: () => void;
  stopFollowing: () => void;
}

function hasVantageMoved(vantage: LatLon | null): boolean {
  const { lastVantage } = useMapCameraStore.getState();
  return getSelectionPoint(lastVantage, vantage) !== lastVantage;
}

/** Opens the map where the user left it, or on the vantage point if that or the radar has changed since. */
export function useMapCamera(): MapCamera {
  const vantage = useVantagePoint();
  const product = useActiveProduct();
  const vantageRegion =
    vantage && product
      ? getRegionAround(vantage, getSquareBounds(product.radar, product.rangeKm))
      : AUSTRALIA_REGION;

  const mapRef = useRef<MapHandle>(null);
  const isFollowing = useRef(true);
  const [initialRegion] = useState(() => {
    const { lastRegion, lastProductId } = useMapCameraStore.getState();
    const isUnchanged = !hasVantageMoved(vantage) && product?.productId === lastProductId;
    return lastRegion && isUnchanged ? lastRegion : vantageRegion;
  });
  const [targetRegion, setTargetRegion] = useState<MapRegion | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  useEffect(() => useMapCameraStore.setState({ lastProductId: product?.productId }), [product]);

  // Android drops animateToRegion until the map is ready.
  useEffect(() => {
    if (isMapReady && targetRegion) mapRef.current?.animateToRegion(targetRegion);
  }, [isMapReady, targetRegion]);

  const handleVantageMove = useEffectEvent(() => {
    useMapCameraStore.setState({ lastVantage: vantage });
    if (!isFollowing.current) return;
    useMapCameraStore.setState({ lastRegion: vantageRegion });
    mapRef.current?.animateToRegion(vantageRegion);
  });

  useEffect(() => {
    if (isMapReady && hasVantageMoved(vantage)) handleVantageMove();
  }, [isMapReady, vantage]);

  useEffect(
    () =>
      useMapCameraStore.subscribe(({ focusedRegion }, previousState) => {
        if (focusedRegion === previousState.focusedRegion) return;
        isFollowing.current = false;
        setTargetRegion(focusedRegion);
      }),
    [],
  );

  return {
    mapViewProps: {
      ref: mapRef,
      initialRegion,
      onMapReady: () => setIsMapReady(true),
      onRegionChangeComplete: (lastRegion) => useMapCameraStore.setState({ lastRegion }),
    },
    followVantage() {
      isFollowing.current = true;
      if (vantage) setTargetRegion(vantageRegion);
    },
    stopFollowing() {
      isFollowing.current = false;
    },
  };
}
