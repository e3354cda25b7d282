import { fireEvent, screen } from '@testing-library/react-native';

import { expectCurrentRain } from './screenState';
import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, getSlider, launchApp, MINUTE_MS, restartApp } from '../support/app';
import { getRadarSummary } from '../support/arView';

/** Returns the time and age of the newest two frames of the loop, oldest first. */
async function readNewestFrameTimes() {
  const frameTimes = [];
  for (const frameIndex of [4, 5]) {
    await fireEvent(getSlider('Radar image time'), 'valueChange', frameIndex);
    frameTimes.push(getRadarSummary().split(', ').at(-1));
  }
  return frameTimes;
}

describe.each([
  ['UTC midnight', '2027-01-16T00:00Z', '10:55', '11:00'],
  ['the UTC New Year', '2028-01-01T00:00Z', '10:55', '11:00'],
  ['the local New Year', '2027-12-31T13:00Z', '23:55', '00:00'],
  ['the start of daylight saving', '2027-10-02T16:00Z', '01:55', '03:00'],
  ['the end of daylight saving', '2027-04-03T16:00Z', '02:55', '02:00'],
])('across %s', (_boundary, boundaryTimestamp, timeBefore, timeAfter) => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse(boundaryTimestamp) - 3 * MINUTE_MS);
    await launchApp();
  });

  test('a refresh appends the new frame, and each frame has its true age', async () => {
    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expectCurrentRain();
    expect(await readNewestFrameTimes()).toEqual([`${timeBefore} · 8 min ago`, `${timeAfter} · 3 min ago`]);
  });

  test('a cached frame keeps its true age', async () => {
    radarServerMock.disconnect();

    await restartApp(10 * MINUTE_MS);

    expect(screen.getByText(`${timeBefore} · 12 min ago`)).toBeOnTheScreen();
  });
});
