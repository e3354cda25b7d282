import { render } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { buildAttitude } from '@/tests/support/attitude';
import { drawCanvasPixel } from '@/tests/support/canvasPixels';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler } from '@/tests/support/grids';

import { PlanCanvas } from './PlanCanvas';

const POINTS_PER_KM = 2;
const RADIUS = 120;
const BACKGROUND = [19, 28, 40, 255];
const YELLOW = [255, 255, 0, 255];
const WHITE = [232, 238, 245, 255];

/** Its centre is 42.4 km from the radar, on a bearing of 45°. */
const SHOWER_NORTH_EAST = { level: 8, east: [28, 32], north: [28, 32] };

function renderPlan({
  pose,
  rain = SHOWER_NORTH_EAST,
  vantage = MELBOURNE_RADAR,
  rangeKm,
  travelBearingDeg = null,
}) {
  return render(
    <PlanCanvas
      rain={{
        scene: { sampler: buildSampler(buildGrid(rain), { vantage, rangeKm }) },
        loopFrames: [],
        nowcast: { travelBearingDeg },
      }}
      attitude={makeMutable(pose && buildAttitude(pose))}
      geometry={{ viewport: { width: 400, height: 800 } }}
      font={null}
      diameter={2 * RADIUS}
      isDetailed
    />,
  );
}

/** `angleDeg` is clockwise from the top of the screen. */
function drawPlanPixel(angleDeg, distanceKm) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return drawCanvasPixel('plan-canvas', {
    x: RADIUS + POINTS_PER_KM * distanceKm * Math.sin(angleRad),
    y: RADIUS - POINTS_PER_KM * distanceKm * Math.cos(angleRad),
  });
}

test.each([
  [0, 45],
  [75, 330],
  [160, 245],
])(
  'facing %d°, rain in the north-east is %d° clockwise from the top',
  async (headingDeg, expectedAngleDeg) => {
    await renderPlan({ pose: { headingDeg, pitchDeg: -90 } });

    expect(await drawPlanPixel(expectedAngleDeg, 42.4)).toEqual(YELLOW);
  },
);

test('north is up while the attitude is unknown', async () => {
  await renderPlan({ pose: null });

  expect(await drawPlanPixel(45, 42.4)).toEqual(YELLOW);
});

test('the 256 km product is drawn at the same scale', async () => {
  await renderPlan({ pose: {}, rain: { level: 8, east: [14, 16], north: [14, 16] }, rangeKm: 256 });

  expect(await drawPlanPixel(45, 42.4)).toEqual(YELLOW);
});

test('the wedge spans the 18.4° that the camera sees to each side', async () => {
  await renderPlan({ pose: { headingDeg: 200 } });

  expect(await drawPlanPixel(17, 55)).not.toEqual(BACKGROUND);
  expect(await drawPlanPixel(20, 55)).toEqual(BACKGROUND);
});

test('there is no wedge while the attitude is unknown', async () => {
  await renderPlan({ pose: null });

  expect(await drawPlanPixel(0, 55)).toEqual(BACKGROUND);
});

test('the area past the range circle does not look dry', async () => {
  await renderPlan({ pose: {}, vantage: getDestination(MELBOURNE_RADAR, 180, 88) });

  expect(await drawPlanPixel(180, 39)).toEqual(BACKGROUND);
  expect(await drawPlanPixel(180, 41)).not.toEqual(BACKGROUND);
});

test('facing east, the arrows of rain that travels south point right', async () => {
  await renderPlan({ pose: { headingDeg: 90 }, travelBearingDeg: 180 });

  // One arrow is 74 points below the centre. Its head is on the right, and is the only part 3 points off its axis.
  expect(await drawCanvasPixel('plan-canvas', { x: RADIUS + 9, y: RADIUS + 77 })).toEqual(
    WHITE.map((value) => expect.closeTo(value, -2)),
  );
  expect(await drawCanvasPixel('plan-canvas', { x: RADIUS - 10, y: RADIUS + 77 })).toEqual(BACKGROUND);
});
