import { toRadians } from '@/lib/geo/angles';
import { clamp } from '@/lib/geo/clamp';
import { createCentredRect, type Rect, type Size } from '@/lib/geo/rect';
import { getFocalLength, MIN_ELEVATION_DEG } from '@/lib/rain/skyProjection';

export const CROSSHAIR_SIZE = 44;

/** The distant band runs from `MIN_ELEVATION_DEG` to here. At the default height it holds all rain past 29 km. */
export const DISTANT_BAND_TOP_DEG = 6;

const GAP = 4;
const PITCH_HYSTERESIS_DEG = 1;

interface CentreLabelInput {
  viewport: Size;
  clearArea: Rect;
  size: Size;
  pitchDeg: number;
}

export function getCrosshairRect({ width, height }: Size): Rect {
  'worklet';
  return createCentredRect(
    { x: width / 2, y: height / 2 },
    { width: CROSSHAIR_SIZE, height: CROSSHAIR_SIZE },
  );
}

/** Returns the y of the distant band's top at the label's ends, where it curves highest. */
function getBandTopY({ viewport, size }: CentreLabelInput, pitchDeg: number): number {
  'worklet';
  const focalLength = getFocalLength(viewport);
  const horizonY = viewport.height / 2 + focalLength * Math.tan(toRadians(pitchDeg));
  return horizonY - Math.hypot(focalLength, size.width / 2) * Math.tan(toRadians(DISTANT_BAND_TOP_DEG));
}

/**
 * The label is above where the distant band is at a pitch of 0°, so it need not move at any higher pitch.
 * A short viewport has no space there: the label is lower, and moves under the crosshair when the band reaches it.
 */
export function placeCentreLabel(input: CentreLabelInput, previousRect: Rect): Rect {
  'worklet';
  const { viewport, clearArea, size, pitchDeg } = input;
  const crosshair = getCrosshairRect(viewport);
  const x = (viewport.width - size.width) / 2;
  const bottom = clamp(clearArea.y + GAP + size.height, getBandTopY(input, 0) - GAP, crosshair.y - GAP);

  const wasBelow = previousRect.y > crosshair.y;
  const testedPitchDeg = Math.max(0, wasBelow ? pitchDeg - PITCH_HYSTERESIS_DEG : pitchDeg);
  if (bottom <= getBandTopY(input, testedPitchDeg)) return { x, y: bottom - size.height, ...size };

  const bandBottomY =
    viewport.height / 2 +
    getFocalLength(viewport) * Math.tan(toRadians(Math.max(0, pitchDeg - MIN_ELEVATION_DEG)));
  return { x, y: Math.max(crosshair.y + crosshair.height, bandBottomY) + GAP, ...size };
}
