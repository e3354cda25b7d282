import type { Bounds } from '@/lib/geo/bounds';
import type { LatLon } from '@/lib/geo/sphere';

/** The coordinate and region shapes of react-native-maps. */
export interface MapCoordinate {
  latitude: number;
  longitude: number;
}

export interface MapRegion extends MapCoordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export const AUSTRALIA_REGION: MapRegion = {
  latitude: -28,
  longitude: 133.5,
  latitudeDelta: 36,
  longitudeDelta: 45,
};

const MARGIN_FACTOR = 1.08;

export function toMapCoordinate({ lat, lon }: LatLon): MapCoordinate {
  return { latitude: lat, longitude: lon };
}

export function fromMapCoordinate({ latitude, longitude }: MapCoordinate): LatLon {
  return { lat: latitude, lon: longitude };
}

/** Returns the region centred on `centre` that shows `bounds`, zoomed out no further than all of Australia. */
export function getRegionAround(centre: LatLon, { boundsNE, boundsSW }: Bounds): MapRegion {
  const latitudeSpanDeg = 2 * Math.max(boundsNE.lat - centre.lat, centre.lat - boundsSW.lat);
  const longitudeSpanDeg = 2 * Math.max(boundsNE.lon - centre.lon, centre.lon - boundsSW.lon);
  return {
    ...toMapCoordinate(centre),
    latitudeDelta: Math.min(latitudeSpanDeg * MARGIN_FACTOR, AUSTRALIA_REGION.latitudeDelta),
    longitudeDelta: Math.min(longitudeSpanDeg * MARGIN_FACTOR, AUSTRALIA_REGION.longitudeDelta),
  };
}
