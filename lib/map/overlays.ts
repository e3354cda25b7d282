import { type LatLon, sortByDistance } from '@/lib/geo/sphere';
import { getRadar, type Radar, RADARS } from '@/lib/radar/catalogue';
import { type RadarProduct, selectProduct } from '@/lib/radar/selectRadar';

export const MAX_OVERLAY_COUNT = 10;

/** An overlay that the user added. Stored overlays are ordered oldest first. */
export interface MapOverlay {
  radarId: string;
  addedAt: string;
  visible: boolean;
}

/** An overlay is `displaced` while an active radar that the user did not add occupies its slot. */
export type OverlayState = 'active' | 'shown' | 'hidden' | 'displaced';

export interface ListedOverlay {
  radarId: string;
  state: OverlayState;
}

export type RadarDisplayState = 'idle' | 'overlaid' | 'active';

interface AddOverlayResult {
  overlays: MapOverlay[];
  evictedOverlay: MapOverlay | null;
}

export function isOnMap({ state }: ListedOverlay): boolean {
  return state === 'active' || state === 'shown';
}

export function countUsedSlots(overlays: ListedOverlay[]): number {
  return overlays.filter(({ state }) => state !== 'displaced').length;
}

export function removeOverlay(overlays: MapOverlay[], radarId: string | null): MapOverlay[] {
  return overlays.filter((overlay) => overlay.radarId !== radarId);
}

/** Returns the active radar, which is always on the map, and then every other stored overlay, newest first. */
export function listOverlays(overlays: MapOverlay[], activeRadarId: string | null): ListedOverlay[] {
  const activeOverlays: ListedOverlay[] =
    activeRadarId === null ? [] : [{ radarId: activeRadarId, state: 'active' }];
  const inactiveOverlays = removeOverlay(overlays, activeRadarId)
    .map<ListedOverlay>(({ radarId, visible }) => ({ radarId, state: visible ? 'shown' : 'hidden' }))
    .reverse();
  return [...activeOverlays, ...inactiveOverlays].map((overlay, index) =>
    index < MAX_OVERLAY_COUNT ? overlay : { ...overlay, state: 'displaced' },
  );
}

export function getRadarDisplayState(overlays: ListedOverlay[], radarId: string): RadarDisplayState {
  const state = overlays.find((overlay) => overlay.radarId === radarId)?.state;
  if (state === 'active') return 'active';
  return state === 'shown' ? 'overlaid' : 'idle';
}

export function setOverlayVisibility(
  overlays: MapOverlay[],
  radarId: string,
  visible: boolean,
): MapOverlay[] {
  return overlays.map((overlay) => (overlay.radarId === radarId ? { ...overlay, visible } : overlay));
}

/** Puts `overlay` on the map. If that exceeds the limit, it evicts the oldest overlay of an inactive radar. */
export function addOverlay(
  overlays: MapOverlay[],
  overlay: MapOverlay,
  activeRadarId: string | null,
): AddOverlayResult {
  const hasRadarId = ({ radarId }: { radarId: string }): boolean => radarId === overlay.radarId;
  const isDisplaced = listOverlays(overlays, activeRadarId).find(hasRadarId)?.state === 'displaced';
  if (overlays.some(hasRadarId) && !isDisplaced) {
    return { overlays: setOverlayVisibility(overlays, overlay.radarId, true), evictedOverlay: null };
  }

  const extendedOverlays = [...removeOverlay(overlays, overlay.radarId), overlay];
  const isOverLimit = listOverlays(extendedOverlays, activeRadarId).length > MAX_OVERLAY_COUNT;
  const evictedOverlay = isOverLimit ? removeOverlay(extendedOverlays, activeRadarId)[0] : null;
  return { overlays: extendedOverlays.filter((candidate) => candidate !== evictedOverlay), evictedOverlay };
}

/** Returns the ids of the radars that are on the map in `previousOverlays` but not in `nextOverlays`. */
export function findRemovedRadarIds(
  previousOverlays: ListedOverlay[],
  nextOverlays: ListedOverlay[],
): string[] {
  return previousOverlays
    .filter(isOnMap)
    .map(({ radarId }) => radarId)
    .filter((radarId) => getRadarDisplayState(nextOverlays, radarId) === 'idle');
}

/** Returns one unlisted radar for each free slot, nearest to `point` first. */
export function selectNearbyRadars(overlays: ListedOverlay[], point: LatLon): Radar[] {
  const unlistedRadars = RADARS.filter((radar) => !overlays.some(({ radarId }) => radarId === radar.id));
  return sortByDistance(unlistedRadars, point).slice(0, MAX_OVERLAY_COUNT - countUsedSlots(overlays));
}

/** After a failover, `activeProduct` can have a range other than `rangeKm`. */
export function getOverlayProduct(
  { radarId, state }: ListedOverlay,
  activeProduct: RadarProduct | null,
  rangeKm: number,
): RadarProduct {
  return state === 'active' && activeProduct ? activeProduct : selectProduct(getRadar(radarId), rangeKm);
}
