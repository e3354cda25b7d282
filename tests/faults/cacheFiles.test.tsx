import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { PNG } from 'pngjs';

import { delayWrites, failMethod, fillDisk, waitForDelay } from './diskFaults';
import { exhaustRetries } from './networkFaults';
import { expectCurrentRain, expectNoDataState, readMapState } from './screenState';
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
  restartApp,
} from '../support/app';
import { getDestination, MELBOURNE_RADAR } from '../support/geography';
import { getOverlays } from '../support/map';
import { readMapPixel } from '../support/mapPixels';

const NEWEST_FILE_NAME = 'IDR023.T.202701150300.png';
const DELAY_MS = 5000;

const getNewestFile = () => new File(Paths.cache, 'frames', NEWEST_FILE_NAME);
const truncateFile = (file) => file.write(DEFAULT_PNG.slice(0, DEFAULT_PNG.length / 3));
const listFileNames = (directoryName) => listCacheFiles(directoryName).map((file) => file.name);

async function openMap() {
  await launchApp();
  await navigateTo('/map');
}

describe('with a full disk', () => {
  beforeEach(() => fillDisk());

  test('the AR View shows the rain', async () => {
    await launchApp();

    expectCurrentRain();
  });

  test('the map shows the rain', async () => {
    await openMap();

    const [{ uri, north, east, south, west }] = getOverlays();
    const image = PNG.sync.read(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
    const bounds = { boundsNE: { lat: north, lon: east }, boundsSW: { lat: south, lon: west } };
    const pixel = readMapPixel(image, bounds, getDestination(MELBOURNE_RADAR, 0, 20));
    expect(pixel.slice(0, 3)).toEqual([255, 255, 0]);
  });

  test('a refresh deletes the partly written files', async () => {
    await launchApp();

    await pressControl('Refresh');

    expect(listFileNames('frames')).toEqual([]);
  });
});

describe('a cached frame', () => {
  beforeEach(() => launchApp());

  test.each([
    ['deleted', (file) => file.delete()],
    ['corrupted', truncateFile],
  ])('that was %s is downloaded again', async (_fault, damageFile) => {
    await damageFile(getNewestFile());

    await restartApp();

    expectCurrentRain();
    expect(await getNewestFile().bytes()).toEqual(DEFAULT_PNG);
  });

  describe('that is corrupted while offline', () => {
    beforeEach(async () => {
      await truncateFile(getNewestFile());
      radarServerMock.disconnect();
    });

    test('gives way to the previous frame', async () => {
      await restartApp();

      expect(screen.getByText('Offline – showing 13:55')).toBeOnTheScreen();
      expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
    });

    test('leaves no data if every other frame is corrupted too', async () => {
      await Promise.all(listCacheFiles('frames').map(truncateFile));

      await restartApp();
      await exhaustRetries();

      expectNoDataState();
    });
  });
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

test.each(['frames', 'map-images'])('a leftover temporary file in %s is deleted', async (directoryName) => {
  const temporaryFile = new File(Paths.cache, directoryName, `${NEWEST_FILE_NAME}.99.tmp`);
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

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expect(readMapState()).toEqual({ imageTime: '0305', isMarkedCurrent: true });
  });

  test('of the expired frames does not hide the unexpired one', async () => {
    await launchApp();
    radarServerMock.disconnect();
    failMethod(File.prototype, 'delete');

    await restartApp(175 * MINUTE_MS);

    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
  });

  test('of a corrupted frame does not stop its download', async () => {
    await launchApp();
    await truncateFile(getNewestFile());
    failMethod(File.prototype, 'delete');

    await restartApp();

    expectCurrentRain();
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
    expect(listCacheFiles('frames').map((file) => file.size)).toEqual(Array(6).fill(DEFAULT_PNG.length));
  },
);

test('a failure to clear the cache is shown', async () => {
  await launchApp();
  await navigateTo('/settings');
  failMethod(File.prototype, 'delete');

  await pressControl(/^Clear cached images/);

  expect(screen.getByText('Couldn’t clear the cached images. Try again.')).toBeOnTheScreen();
});
