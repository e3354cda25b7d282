import * as fc from 'fast-check';

import { containsRect, getRectCentre, overlapsAnyRect } from '@/lib/geo/rect';
import { buildAttitude } from '@/tests/support/attitude';

import { getCrosshairRect } from './centreLabelPlacement';
import { listDistanceArcs } from './distanceArcs';
import { EMPTY_LABEL_LAYOUT, layOutSkyLabels } from './skyLabelLayout';

const FOCAL_LENGTH = 600;
const VIEWPORT = { width: 600, height: 800 };
const CLEAR_AREA = { x: 8, y: 20, width: 584, height: 600 };
const CENTRE_LABEL_RECT = { x: 200, y: 270, width: 200, height: 54 };

const getTangent = (angleDeg) => Math.tan((angleDeg * Math.PI) / 180);

/** `directions` are `[bearingDeg, elevationDeg]`. The id of a callout is its index. */
function layOutLabels({ pose, directions = [], virtualHeightM = 3000 }, previousLayout = EMPTY_LABEL_LAYOUT) {
  const input = {
    attitude: pose && buildAttitude(pose),
    viewport: VIEWPORT,
    clearArea: CLEAR_AREA,
    centreLabelRect: CENTRE_LABEL_RECT,
    arcLabels: listDistanceArcs(virtualHeightM).map((arc) => ({ ...arc, size: { width: 44, height: 17 } })),
    callouts: directions.map(([bearingDeg, elevationDeg], index) => ({
      id: String(index),
      bearingDeg,
      elevationDeg,
      size: { width: 100, height: 24 },
    })),
  };
  return layOutSkyLabels(input, previousLayout);
}

describe('arc labels', () => {
  test('each is on its arc, at the left of the clear area', () => {
    // The ray through x = 30 reaches the focal plane after this horizontal distance.
    const rayLength = Math.hypot(FOCAL_LENGTH, 270);

    const centres = layOutLabels({ pose: {}, virtualHeightM: 2000 }).arcRects.map(getRectCentre);

    expect(centres).toEqual(
      [5, 10, 20, 50].map((distanceKm) => ({
        x: expect.closeTo(30, 0),
        y: expect.closeTo(400 - (rayLength * 2) / distanceKm, 0),
      })),
    );
  });

  test('an arc outside the clear area has no label', () => {
    expect(layOutLabels({ pose: { pitchDeg: 45 } }).arcRects.map(Boolean)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  test('an arc that is too low to be drawn has no label', () => {
    expect(listDistanceArcs(500).map((arc) => arc.distanceKm)).toEqual([5, 10, 20]);
  });

  test('the arcs in view are labelled at a roll of 90°', () => {
    expect(layOutLabels({ pose: { pitchDeg: 15, rollDeg: 90 } }).arcRects).not.toContain(null);
  });
});

describe('callouts', () => {
  test('the anchor is on the cell', () => {
    const { callouts } = layOutLabels({ pose: { headingDeg: 80 }, directions: [[95, 3]] });

    expect(callouts[0].anchor).toEqual({
      x: expect.closeTo(300 + FOCAL_LENGTH * getTangent(15)),
      y: expect.closeTo(400 - Math.hypot(FOCAL_LENGTH, FOCAL_LENGTH * getTangent(15)) * getTangent(3)),
    });
  });

  test('the label of a distant cell is under the horizon', () => {
    expect(layOutLabels({ pose: {}, directions: [[15, 3]] }).callouts[0].rect.y).toBeGreaterThan(400);
  });

  test('with the horizon behind the bottom panel, the label is above 6° of elevation', () => {
    const { rect } = layOutLabels({ pose: { pitchDeg: 21 }, directions: [[0, 3]] }).callouts[0];

    expect(rect.y + rect.height).toBeLessThan(400 + FOCAL_LENGTH * getTangent(21 - 6));
  });

  test('a cell under the crosshair keeps its callout', () => {
    expect(layOutLabels({ pose: { pitchDeg: 8 }, directions: [[0, 8]] }).callouts).toHaveProperty('0');
  });

  test('only the first three cells in view have one', () => {
    const directions = [180, -20, -7, 7, 20].map((bearingDeg) => [bearingDeg, 3]);

    expect(Object.keys(layOutLabels({ pose: { pitchDeg: 10 }, directions }).callouts)).toEqual([
      '1',
      '2',
      '3',
    ]);
  });

  test('at the edge of the view, a callout keeps its previous visibility', () => {
    const layOutLabelsAt = (headingDeg, previousLayout) =>
      layOutLabels({ pose: { headingDeg }, directions: [[25.6, 3]] }, previousLayout);
    const isVisibleAfter = (previousHeadingDeg) =>
      '0' in layOutLabelsAt(0, layOutLabelsAt(previousHeadingDeg)).callouts;

    expect([5, -5].map(isVisibleAfter)).toEqual([true, false]);
  });
});

describe('in any pose', () => {
  const createAngle = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  const labelRects = fc
    .record({
      pose: fc.record({ pitchDeg: createAngle(-10, 40), rollDeg: createAngle(-90, 90) }),
      directions: fc.array(fc.tuple(createAngle(-30, 30), createAngle(1, 30)), { minLength: 4 }),
      virtualHeightM: fc.constantFrom(500, 3000, 10_000),
    })
    .map((view) => layOutLabels(view))
    .map(({ arcRects, callouts }) => [
      ...arcRects.filter(Boolean),
      ...Object.values(callouts).map(({ rect }) => rect),
    ]);
  const assertForAllLayouts = (predicate) =>
    fc.assert(fc.property(labelRects, predicate), { seed: 1, numRuns: 300 });

  test('no label overlaps another, the centre label or the crosshair', () => {
    const fixedRects = [CENTRE_LABEL_RECT, getCrosshairRect(VIEWPORT)];

    assertForAllLayouts((rects) =>
      rects.every((rect, index) => !overlapsAnyRect(rect, [...fixedRects, ...rects.slice(0, index)])),
    );
  });

  test('every label is inside the clear area', () => {
    assertForAllLayouts((rects) => rects.every((rect) => containsRect(CLEAR_AREA, rect)));
  });
});

test('without an attitude there are no labels', () => {
  expect(layOutLabels({ pose: null, directions: [[0, 3]] })).toEqual(EMPTY_LABEL_LAYOUT);
});
