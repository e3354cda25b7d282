import { type Bounds, getBoundsCentre, getSquareBounds } from '@/lib/geo/bounds';
import type { LatLon } from '@/lib/geo/sphere';
import { getSelectionPoint, type RadarProduct } from '@/lib/radar/selectRadar';

import { AUSTRALIA_REGION, getRegionAround, type MapRegion } from './mapRegion';

/** What a following camera keeps in view. */
interface FollowTarget {
  vantage: LatLon | null;
  product: RadarProduct | null;
}

export interface MapCamera {
  /** What sets `region`: the follow target, a `focus` or `fit` action, or the user's gestures. */
  mode: 'following' | 'focused' | 'free';
  /** The region that the map shows or is moving to. */
  region: MapRegion;
  /** The last follow target, with its vantage point to within 5 km. Null before the first. */
  target: FollowTarget | null;
}

export type MapCameraAction =
  | { type: 'follow' }
  | { type: 'focus'; centre: LatLon; radiusKm: number }
  | { type: 'fit'; bounds: Bounds }
  | { type: 'release' }
  | { type: 'updateRegion'; region: MapRegion }
  | { type: 'updateTarget'; target: FollowTarget; isMapVisible: boolean };

export const INITIAL_MAP_CAMERA: MapCamera = { mode: 'following', region: AUSTRALIA_REGION, target: null };

function followTarget(camera: MapCamera): MapCamera {
  const { vantage, product } = camera.target ?? {};
  const region =
    vantage && product
      ? getRegionAround(vantage, getSquareBounds(product.radar, product.rangeKm))
      : camera.region;
  return { ...camera, mode: 'following', region };
}

function isSameTarget(previous: FollowTarget, next: FollowTarget): boolean {
  return (
    previous.product?.productId === next.product?.productId &&
    getSelectionPoint(previous.vantage, next.vantage) === previous.vantage
  );
}

function updateTarget(camera: MapCamera, target: FollowTarget, isMapVisible: boolean): MapCamera {
  if (camera.target && isSameTarget(camera.target, target)) return camera;

  // The first target is not a change, so it does not cancel a `focus` that preceded the first visit.
  const hasChangedWhileHidden = camera.target !== null && !isMapVisible;
  const updatedCamera = { ...camera, target };
  return camera.mode === 'following' || hasChangedWhileHidden ? followTarget(updatedCamera) : updatedCamera;
}

export function reduceMapCamera(camera: MapCamera, action: MapCameraAction): MapCamera {
  switch (action.type) {
    case 'follow':
      return followTarget(camera);
    case 'focus': {
      const region = getRegionAround(action.centre, getSquareBounds(action.centre, action.radiusKm));
      return { ...camera, mode: 'focused', region };
    }
    case 'fit':
      return {
        ...camera,
        mode: 'focused',
        region: getRegionAround(getBoundsCentre(action.bounds), action.bounds),
      };
    case 'release':
      return { ...camera, mode: 'free' };
    case 'updateRegion':
      // In the other modes the event comes from an animation, which may be one that `region` superseded.
      return camera.mode === 'free' ? { ...camera, region: action.region } : camera;
    case 'updateTarget':
      return updateTarget(camera, action.target, action.isMapVisible);
  }
}
