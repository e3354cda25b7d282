import * as fc from 'fast-check';

import { RADARS } from '@/lib/radar/catalogue';
import { listOverlays } from '@/lib/radar/overlays';

import { getRadarSelection } from './activeRadarStore';
import { placePin } from './locationActions';
import {
  activateRadar,
  hideRadarOverlay,
  removeRadarOverlay,
  showRadarOverlay,
  useOverlayStore,
} from './overlayStore';
import { chooseRadar } from './settingsStore';

jest.useFakeTimers();

const ACTIONS = {
  add: (radar) => showRadarOverlay(radar.id),
  hide: (radar) => hideRadarOverlay(radar.id),
  remove: (radar) => removeRadarOverlay(radar.id),
  activate: (radar) => activateRadar(radar.id),
  move(radar) {
    chooseRadar(null);
    placePin(radar);
  },
};

const stepSequences = fc.array(
  fc.tuple(fc.constantFrom('add', 'add', ...Object.keys(ACTIONS)), fc.constantFrom(...RADARS.slice(0, 16))),
  { minLength: 60, maxLength: 80 },
);

/** Calls `checkState` after every step of seeded random sequences. */
function assertAfterEachStep(checkState) {
  fc.assert(
    fc.property(stepSequences, (steps) => {
      useOverlayStore.setState({ overlays: [] });
      ACTIONS.move(RADARS[0]);
      for (const [actionName, radar] of steps) {
        ACTIONS[actionName](radar);
        const { overlays } = useOverlayStore.getState();
        checkState({
          actionName,
          radar,
          overlays,
          listed: listOverlays(overlays, getRadarSelection().activeProduct.radar.id),
        });
      }
    }),
    { seed: 1, numRuns: 30 },
  );
}

test('no sequence of actions stores or lists more than ten overlays', () => {
  let maxCount = 0;

  assertAfterEachStep(({ overlays, listed }) => {
    maxCount = Math.max(maxCount, overlays.length, listed.length);
  });

  expect(maxCount).toBe(10);
});

test('no sequence of actions stores or lists a radar twice', () => {
  assertAfterEachStep(({ overlays, listed }) => {
    for (const list of [overlays, listed])
      expect(new Set(list.map(({ radarId }) => radarId)).size).toBe(list.length);
  });
});

test('a radar is always visible after it is added or activated', () => {
  assertAfterEachStep(({ actionName, radar, listed }) => {
    if (actionName !== 'add' && actionName !== 'activate') return;
    expect(listed.find(({ radarId }) => radarId === radar.id).visible).toBe(true);
  });
});
