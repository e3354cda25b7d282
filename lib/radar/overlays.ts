export const MAX_OVERLAY_COUNT = 10;

/** An overlay that the user added. Lists of overlays are ordered oldest first. */
export interface MapOverlay {
  radarId: string;
  addedAt: string;
  visible: boolean;
}

/** An overlay that the map lists and counts. */
export interface ListedOverlay {
  radarId: string;
  visible: boolean;
  isActive: boolean;
}

export type RadarDisplayState = 'idle' | 'overlaid' | 'active';

export interface AddOverlayResult {
  overlays: MapOverlay[];
  evictedOverlay: MapOverlay | null;
}

/** Splits the overlays of inactive radars into the newest that fit beside the active radar, and the rest. */
function partitionInactiveOverlays(
  overlays: MapOverlay[],
  activeRadarId: string | null,
): { listed: MapOverlay[]; overflow: MapOverlay[] } {
  const capacity = activeRadarId === null ? MAX_OVERLAY_COUNT : MAX_OVERLAY_COUNT - 1;
  const inactiveOverlays = overlays.filter((overlay) => overlay.radarId !== activeRadarId);
  return { listed: inactiveOverlays.slice(-capacity), overflow: inactiveOverlays.slice(0, -capacity) };
}

/** Returns the active radar, which is always visible, followed by the newest other overlays that fit. */
export function listOverlays(overlays: MapOverlay[], activeRadarId: string | null): ListedOverlay[] {
  const { listed } = partitionInactiveOverlays(overlays, activeRadarId);
  const inactiveOverlays = listed.map(({ radarId, visible }) => ({ radarId, visible, isActive: false }));
  if (activeRadarId === null) return inactiveOverlays;
  return [{ radarId: activeRadarId, visible: true, isActive: true }, ...inactiveOverlays];
}

export function getRadarDisplayState(overlays: ListedOverlay[], radarId: string): RadarDisplayState {
  const overlay = overlays.find((candidate) => candidate.radarId === radarId);
  if (overlay?.isActive) return 'active';
  return overlay?.visible ? 'overlaid' : 'idle';
}

export function setOverlayVisibility(
  overlays: MapOverlay[],
  radarId: string,
  visible: boolean,
): MapOverlay[] {
  return overlays.map((overlay) => (overlay.radarId === radarId ? { ...overlay, visible } : overlay));
}

export function removeOverlay(overlays: MapOverlay[], radarId: string): MapOverlay[] {
  return overlays.filter((overlay) => overlay.radarId !== radarId);
}

/** Adds or unhides `overlay`, and evicts the overlay that this pushes off the map. */
export function addOverlay(
  overlays: MapOverlay[],
  overlay: MapOverlay,
  activeRadarId: string | null,
): AddOverlayResult {
  const storedOverlay = overlays.find(({ radarId }) => radarId === overlay.radarId);
  if (storedOverlay && !partitionInactiveOverlays(overlays, activeRadarId).overflow.includes(storedOverlay)) {
    return { overlays: setOverlayVisibility(overlays, overlay.radarId, true), evictedOverlay: null };
  }

  const extendedOverlays = [...removeOverlay(overlays, overlay.radarId), overlay];
  const evictedOverlay = partitionInactiveOverlays(extendedOverlays, activeRadarId).overflow.at(-1) ?? null;
  return { overlays: extendedOverlays.filter((candidate) => candidate !== evictedOverlay), evictedOverlay };
}
