import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { PNG } from 'pngjs';

import { delayWrites, failMethod, fillDisk, waitForDelay } from './diskFaults';
import { expectCurrentRain, readMapState } from './screenState';
import { radarServerMock, DEFAULT_PNG } from '../mocks/radarServer';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
} from '../support/app';
import { getDestination, MELBOURNE_RADAR } from '../support/geography';
import { getOverlays } from '../support/map';
import { readMapPixel } from '../support/mapPixels';

const DELAY_MS = 5000;

beforeEach(() => radarServerMock.setListing({ frameCount: 2 }));

async function openMap() {
  await launchApp();
  await navigateTo('/map');
}

test('with a full disk, the map shows the rain', async () => {
  fillDisk();

  await openMap();

  const [{ uri, north, east, south, west }] = getOverlays();
  const image = PNG.sync.read(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
  const bounds = { boundsNE: { lat: north, lon: east }, boundsSW: { lat: south, lon: west } };
  const pixel = readMapPixel(image, bounds, getDestination(MELBOURNE_RADAR, 0, 20));
  expect(pixel.slice(0, 3)).toEqual([255, 255, 0]);
});

test('the map image is written again after the system deletes the cache directories', async () => {
  await openMap();
  await enterBackground();

  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  await enterForeground();

  expect(new File(getOverlays()[0].uri).exists).toBe(true);
});

test('the map is not given the URI of an image that the system has deleted', async () => {
  await openMap();
  await enterBackground();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  const writeSpy = jest.spyOn(File.prototype, 'write').mockReturnValue(new Promise(() => undefined));

  await enterForeground();
  writeSpy.mockRestore();

  expect(getOverlays()).toEqual([]);
});

test('a leftover temporary map image is deleted', async () => {
  const temporaryFile = new File(Paths.cache, 'map-images', 'image.png.99.tmp');
  temporaryFile.create({ intermediates: true });

  await openMap();

  expect(temporaryFile.exists).toBe(false);
});

describe('a failed cleanup', () => {
  test.each([
    ['a file cannot be deleted', File.prototype, 'delete'],
    ['a directory cannot be listed', Directory.prototype, 'list'],
  ])('does not stop the map from refreshing when %s', async (_fault, prototype, methodName) => {
    await openMap();
    failMethod(prototype, methodName);

    await advanceTime(5 * MINUTE_MS, 5 * MINUTE_MS);

    expect(readMapState()).toEqual({ imageTime: '0305', isMarkedCurrent: true });
  });
});

test('the map does not mark a radar as current before its image is written', async () => {
  delayWrites(DELAY_MS);

  await openMap();

  expect(readMapState()).toEqual({ imageTime: null, isMarkedCurrent: false });
});

function delayDownloads(delayMs) {
  radarServerMock.handleFrame = () => waitForDelay(delayMs).then(() => new Response(DEFAULT_PNG));
}

test.each([
  ['download', delayDownloads],
  ['write', delayWrites],
])(
  'after clearing the cache during a %s, every frame loads and is cached whole',
  async (_step, delayStep) => {
    delayStep(DELAY_MS);
    await launchApp();
    await navigateTo('/settings');

    await pressControl(/^Clear cached images/);
    await navigateTo('/');
    await advanceTime(2.5 * DELAY_MS);

    expectCurrentRain();
    expect(listCacheFiles('frames').map((file) => file.size)).toEqual(Array(2).fill(DEFAULT_PNG.length));
  },
);

test('a failure to clear the cache is shown', async () => {
  await launchApp();
  await navigateTo('/settings');
  failMethod(File.prototype, 'delete');

  await pressControl(/^Clear cached images/);

  expect(screen.getByText('Couldn’t clear the cached images. Try again.')).toBeOnTheScreen();
});
