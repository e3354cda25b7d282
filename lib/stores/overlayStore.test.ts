import * as fc from 'fast-check';

import { isOnMap } from '@/lib/map/overlays';
import { getRadar, RADARS } from '@/lib/radar/catalogue';

import { placePin } from './locationActions';
import {
  activateRadar,
  addNearbyOverlays,
  getListedOverlays,
  hideRadarOverlay,
  removeRadarOverlay,
  showRadarOverlay,
  useOverlayStore,
} from './overlayStore';
import { chooseRadar } from './settingsStore';
import { useToastStore } from './toastStore';

jest.useFakeTimers();

const ACTIONS = {
  add: (radar) => showRadarOverlay(radar.id),
  addNearby: addNearbyOverlays,
  hide: (radar) => hideRadarOverlay(radar.id),
  remove: (radar) => removeRadarOverlay(radar.id),
  activate: (radar) => activateRadar(radar.id),
  override: (radar) => chooseRadar(radar.id),
  move(radar) {
    chooseRadar(null);
    placePin(radar);
  },
};

const stepSequences = fc.array(
  fc.tuple(fc.constantFrom('add', ...Object.keys(ACTIONS)), fc.constantFrom(...RADARS.slice(0, 16))),
  { minLength: 40, maxLength: 60 },
);

const getRadarIds = (overlays) => overlays.map(({ radarId }) => radarId);
const subtractIds = (radarIds, omittedIds) => radarIds.filter((radarId) => !omittedIds.includes(radarId));
const isAddition = ({ actionName }) => actionName === 'add' || actionName === 'activate';

function readState() {
  const listedOverlays = getListedOverlays();
  return {
    storedIds: getRadarIds(useOverlayStore.getState().overlays),
    listedIds: getRadarIds(listedOverlays),
    drawnIds: getRadarIds(listedOverlays.filter(isOnMap)),
  };
}

function runStep([actionName, radar]) {
  const before = readState();
  useToastStore.setState({ message: null });
  ACTIONS[actionName](radar);
  return {
    actionName,
    radarId: radar.id,
    before,
    after: readState(),
    message: useToastStore.getState().message,
  };
}

describe('in seeded random sequences of actions', () => {
  let transitions;

  beforeAll(() => {
    transitions = fc.sample(stepSequences, { seed: 1, numRuns: 30 }).flatMap((steps) => {
      useOverlayStore.setState({ overlays: [] });
      ACTIONS.move(RADARS[0]);
      return steps.map(runStep);
    });
  });

  test('a move of the active radar displaces an overlay at least once', () => {
    expect(
      transitions.some(({ actionName, after }) => actionName === 'move' && after.listedIds.length === 11),
    ).toBe(true);
  });

  test('no overlay is stored but not listed', () => {
    expect(
      transitions.find(({ after }) => subtractIds(after.storedIds, after.listedIds).length > 0),
    ).toBeUndefined();
  });

  test.each(['storedIds', 'drawnIds'])('%s has at most ten entries', (field) => {
    expect(Math.max(...transitions.map(({ after }) => after[field].length))).toBe(10);
  });

  test.each(['storedIds', 'listedIds'])('%s has no duplicate', (field) => {
    expect(transitions.find(({ after }) => new Set(after[field]).size < after[field].length)).toBeUndefined();
  });

  test('an added or activated radar is on the map', () => {
    expect(
      transitions.filter(isAddition).find(({ after, radarId }) => !after.drawnIds.includes(radarId)),
    ).toBeUndefined();
  });

  test('only an addition or a removal deletes a stored overlay', () => {
    const deletions = transitions.filter(
      ({ before, after }) => subtractIds(before.storedIds, after.storedIds).length > 0,
    );

    expect(new Set(deletions.map(({ actionName }) => actionName))).toEqual(
      new Set(['add', 'activate', 'remove']),
    );
  });

  test('after an addition, a toast names every radar that left the store or the map', () => {
    for (const { before, after, message } of transitions.filter(isAddition)) {
      const removedIds = [
        ...subtractIds(before.storedIds, after.storedIds),
        ...subtractIds(before.drawnIds, after.drawnIds),
      ];
      for (const radarId of removedIds) expect(message).toContain(getRadar(radarId).name);
    }
  });
});

test('addNearbyOverlays stores the nearest radar last, so that it is evicted last', () => {
  useOverlayStore.setState({ overlays: [] });
  ACTIONS.move(getRadar('IDR71'));

  addNearbyOverlays();

  expect(getRadar(readState().storedIds.at(-1)).name).toBe('Wollongong (Appin)');
});
