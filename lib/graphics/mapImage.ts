import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkPoint,
  type SkVertices,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

import { getSquareBounds } from '@/lib/geo/bounds';
import { unprojectGnomonic } from '@/lib/geo/gnomonic';
import { projectMercator } from '@/lib/geo/mercator';
import type { GridGeometry } from '@/lib/rain/gridProjection';
import { GRID_SIZE, type RainGrid } from '@/lib/rain/rainGrid';

import { createRainTexture } from './rainTexture';

const MAP_IMAGE_SIZE_PX = 512;

/** Quads along each side of the mesh. The projection is linear within a quad to a small fraction of a cell. */
const MESH_QUAD_COUNT = 8;

export interface RainAppearance {
  normalise: boolean;
  opacityPct: number;
}

/** Returns two triangles for each quad of a row-major vertex lattice. */
function getMeshIndices(): number[] {
  const stride = MESH_QUAD_COUNT + 1;
  const indices: number[] = [];
  for (let row = 0; row < MESH_QUAD_COUNT; row++) {
    for (let column = 0; column < MESH_QUAD_COUNT; column++) {
      const topLeft = row * stride + column;
      const bottomLeft = topLeft + stride;
      indices.push(topLeft, topLeft + 1, bottomLeft, topLeft + 1, bottomLeft + 1, bottomLeft);
    }
  }
  return indices;
}

/** Returns a mesh that warps the gnomonic grid into the Web Mercator image. */
function createMercatorMesh({ radar, rangeKm }: GridGeometry): SkVertices {
  const bounds = getSquareBounds(radar, rangeKm);
  const fractions = Array.from({ length: MESH_QUAD_COUNT + 1 }, (_, index) => index / MESH_QUAD_COUNT);
  const imagePoints: SkPoint[] = [];
  const texturePoints: SkPoint[] = [];
  for (const rowFraction of fractions) {
    for (const columnFraction of fractions) {
      const point = unprojectGnomonic(
        radar,
        (2 * columnFraction - 1) * rangeKm,
        (1 - 2 * rowFraction) * rangeKm,
      );
      const { x, y } = projectMercator(point, bounds);
      imagePoints.push({ x: x * MAP_IMAGE_SIZE_PX, y: y * MAP_IMAGE_SIZE_PX });
      texturePoints.push({ x: columnFraction * GRID_SIZE, y: rowFraction * GRID_SIZE });
    }
  }
  return Skia.MakeVertices(VertexMode.Triangles, imagePoints, texturePoints, undefined, getMeshIndices());
}

/**
 * Returns a Web Mercator PNG of `grid` that fills `getSquareBounds(radar, rangeKm)`.
 * The opacity is in its alpha channel, because the native map overlays ignore their `opacity` prop.
 */
export function renderMapImage(
  grid: RainGrid,
  geometry: GridGeometry,
  appearance: RainAppearance,
): Uint8Array {
  const surface = Skia.Surface.Make(MAP_IMAGE_SIZE_PX, MAP_IMAGE_SIZE_PX);
  if (!surface) throw new Error(`Skia could not create a surface of ${MAP_IMAGE_SIZE_PX} px`);

  const mesh = createMercatorMesh(geometry);
  const texture = createRainTexture(grid, appearance.normalise);
  const shader = texture.makeShaderOptions(
    TileMode.Decal,
    TileMode.Decal,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setAlphaf(appearance.opacityPct / 100);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.drawVertices(mesh, BlendMode.Src, paint);
  const snapshot = surface.makeImageSnapshot();
  const pngBytes = snapshot.encodeToBytes();

  for (const resource of [snapshot, paint, shader, texture, mesh, surface]) resource.dispose();
  return pngBytes;
}
