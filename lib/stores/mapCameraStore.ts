import { create } from 'zustand';

import { uniteRects } from '@/lib/geo/rect';
import type { LatLon } from '@/lib/geo/sphere';
import {
  INITIAL_MAP_CAMERA,
  type MapCamera,
  type MapCameraAction,
  reduceMapCamera,
} from '@/lib/map/mapCamera';
import { getExtentBounds } from '@/lib/map/mercatorView';
import { getGroundView } from '@/lib/map/mosaicViews';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { GridGeometry } from '@/lib/rain/gridProjection';

/** A tap on the map of all Australia can miss the intended point by about this distance. */
const POINT_FOCUS_RADIUS_KM = 150;

/** The camera outlives the native map, so any screen can move it before the map is open. */
export const useMapCameraStore = create<MapCamera>(() => INITIAL_MAP_CAMERA);

export function dispatchMapCameraAction(action: MapCameraAction): void {
  useMapCameraStore.setState((camera) => reduceMapCamera(camera, action));
}

/** Centres the map on the vantage point, now and whenever that moves over 5 km. */
export function followVantage(): void {
  dispatchMapCameraAction({ type: 'follow' });
}

/** Ends following or a focus, so that only the user's gestures move the visible map. */
export function releaseMapCamera(): void {
  dispatchMapCameraAction({ type: 'release' });
}

export function focusMapOnProduct({ radar, rangeKm }: RadarProduct): void {
  dispatchMapCameraAction({ type: 'focus', centre: radar, radiusKm: rangeKm });
}

export function fitMapToProducts(products: GridGeometry[]): void {
  const extent = uniteRects(products.map((product) => getGroundView(product).extent));
  dispatchMapCameraAction({ type: 'fit', bounds: getExtentBounds(extent) });
}

export function focusMapOnPoint(centre: LatLon): void {
  dispatchMapCameraAction({ type: 'focus', centre, radiusKm: POINT_FOCUS_RADIUS_KM });
}
