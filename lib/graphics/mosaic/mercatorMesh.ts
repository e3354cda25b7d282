import { Skia, type SkPoint, type SkVertices, VertexMode } from '@shopify/react-native-skia';

import { projectMercator } from '@/lib/geo/mercator';
import { type MercatorView, toViewPoint } from '@/lib/map/mercatorView';
import { type GridGeometry, unprojectCell } from '@/lib/rain/gridProjection';
import { GRID_SIZE } from '@/lib/rain/rainGrid';

/** Quads along each side of the mesh. The projection is linear within a quad to a small fraction of a cell. */
const QUAD_COUNT = 8;
const CELLS_PER_QUAD = GRID_SIZE / QUAD_COUNT;

/** Returns two triangles for each quad of a row-major vertex lattice. */
function getMeshIndices(): number[] {
  const stride = QUAD_COUNT + 1;
  const indices: number[] = [];
  for (let row = 0; row < QUAD_COUNT; row++) {
    for (let column = 0; column < QUAD_COUNT; column++) {
      const topLeft = row * stride + column;
      const bottomLeft = topLeft + stride;
      indices.push(topLeft, topLeft + 1, bottomLeft, topLeft + 1, bottomLeft + 1, bottomLeft);
    }
  }
  return indices;
}

/** Returns a mesh that warps a gnomonic grid texture into `view`. The caller disposes it. */
export function createMercatorMesh(geometry: GridGeometry, view: MercatorView): SkVertices {
  const viewPoints: SkPoint[] = [];
  const texturePoints: SkPoint[] = [];
  for (let row = 0; row <= GRID_SIZE; row += CELLS_PER_QUAD) {
    for (let column = 0; column <= GRID_SIZE; column += CELLS_PER_QUAD) {
      viewPoints.push(toViewPoint(view, projectMercator(unprojectCell(geometry, { column, row }))));
      texturePoints.push({ x: column, y: row });
    }
  }
  return Skia.MakeVertices(VertexMode.Triangles, viewPoints, texturePoints, undefined, getMeshIndices());
}
