import { toRadians } from '@/lib/geo/angles';
import type { Matrix3 } from '@/lib/geo/matrix';
import type { Size } from '@/lib/geo/rect';
import { getCellSizeKm, type RainSampler } from '@/lib/rain/rainSampler';
import { getFocalLength, getRayToCellMatrix, MIN_ELEVATION_DEG } from '@/lib/rain/skyProjection';

/** The uniforms and functions that every shader of the sky canvas starts with. */
export const SKY_PRELUDE = `
uniform float3x3 screenToEnu;
uniform float3x3 rayToCell;
uniform float2 viewportCentre;
uniform float focalLength;
uniform float virtualHeightKm;
uniform float cellSizeKm;
uniform float opacity;

const float TWO_PI = ${2 * Math.PI};
const float MIN_ELEVATION_TANGENT = ${Math.tan(toRadians(MIN_ELEVATION_DEG))};

float3 getRay(float2 pixel) {
  return screenToEnu * float3(pixel.x - viewportCentre.x, viewportCentre.y - pixel.y, -focalLength);
}

// False at or below the minimum elevation, and on the hemisphere opposite the radar.
bool hasCell(float3 ray) {
  return ray.z > MIN_ELEVATION_TANGENT * length(ray.xy) && (rayToCell * ray).z > 0.0;
}

float2 getCell(float3 ray) {
  float3 cell = rayToCell * ray;
  return cell.xy / cell.z;
}

float getDistanceKm(float3 ray) {
  return virtualHeightKm * length(ray.xy) / ray.z;
}

// Returns the bearing as a fraction of a turn, in [0, 1).
float getBearingTurns(float3 ray) {
  return fract(atan(ray.x, ray.y) / TWO_PI);
}
`;

/** Every uniform of `SKY_PRELUDE` except `screenToEnu`, which changes with each sensor sample. */
interface SkyUniforms {
  rayToCell: Matrix3;
  viewportCentre: number[];
  focalLength: number;
  virtualHeightKm: number;
  cellSizeKm: number;
  opacity: number;
}

interface SkyParameters {
  sampler: RainSampler;
  viewport: Size;
  virtualHeightM: number;
  opacityPct: number;
}

export function getSkyUniforms({
  sampler,
  viewport,
  virtualHeightM,
  opacityPct,
}: SkyParameters): SkyUniforms {
  return {
    rayToCell: getRayToCellMatrix(sampler.groundToCell, virtualHeightM),
    viewportCentre: [viewport.width / 2, viewport.height / 2],
    focalLength: getFocalLength(viewport),
    virtualHeightKm: virtualHeightM / 1000,
    cellSizeKm: getCellSizeKm(sampler),
    opacity: opacityPct / 100,
  };
}
