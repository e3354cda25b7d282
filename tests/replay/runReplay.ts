import { screen, within } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';

import { getDeclinationDeg } from '@/lib/attitude/declination';
import { RADARS } from '@/lib/radar/catalogue';
import { getFrameFileName } from '@/lib/source/frameFileName';

import { readRecordedPng, RECORDED_FRAMES, REPLAY_DURATION_MIN } from './recording';
import { location } from '../mocks/location';
import { createListingResponse, PUBLICATION_DELAY_MS, radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, simulatedDevice } from '../support/app';
import { getRadarSummary } from '../support/arView';

/** In minutes from the start. Each lasts long enough for the newest frame to become stale. */
export const OUTAGE = { startMin: 15, endMin: 50 };
export const NETWORK_CUT = { startMin: 70, endMin: 100 };

const HEADING_STEP_DEG = 37;

export const isDuring = ({ startMin, endMin }, minute) => minute >= startMin && minute < endMin;

/** Returns the frames that the server has published by `timeMs`. The scenario's radar scans none in the outage. */
export function listPublishedFrames({ radar, startMs }, productId, timeMs) {
  return RECORDED_FRAMES.filter((frame) => {
    const frameMs = Date.parse(frame.timestamp);
    const isMissed = productId === radar.productIds[128] && isDuring(OUTAGE, (frameMs - startMs) / MINUTE_MS);
    return frame.productId === productId && frameMs + PUBLICATION_DELAY_MS <= timeMs && !isMissed;
  }).slice(-7);
}

function connectServer(scenario) {
  radarServerMock.handleListing = (productId) =>
    createListingResponse(listPublishedFrames(scenario, productId, Date.now()));
  radarServerMock.handleFrame = (fileName) => new Response(readRecordedPng(fileName));
}

/** Returns the recorded frame that the top bar names, with the age that it states. */
function readShownFrame() {
  const [, name, rangeKm, clockTime, age] = getRadarSummary().match(/^(.+) radar, (\d+) km, (\S+) · (.+)$/);
  const radar = RADARS.find((candidate) => candidate.name === name);
  const frame = RECORDED_FRAMES.find(
    ({ productId, timestamp }) =>
      productId === radar.productIds[rangeKm] &&
      Math.abs(Date.now() - Date.parse(timestamp)) < 180 * MINUTE_MS &&
      lightFormat(timestamp, 'HH:mm') === clockTime,
  );
  return { ...frame, radar, clockTime, fileName: getFrameFileName(frame), statedAgeMin: parseInt(age, 10) };
}

/** Runs the AR View through `scenario`, turning the phone each minute, and returns what it shows at each. */
export async function runReplay(scenario) {
  const { startMs, vantage } = scenario;
  const declinationDeg = getDeclinationDeg(vantage, new Date(startMs));
  jest.setSystemTime(startMs);
  location.firstFix = vantage;
  connectServer(scenario);
  await launchApp();

  const steps = [];
  for (let minute = 0; minute < REPLAY_DURATION_MIN; minute++) {
    if (isDuring(NETWORK_CUT, minute)) radarServerMock.disconnect();
    else connectServer(scenario);
    const headingDeg = (minute * HEADING_STEP_DEG) % 360;
    simulatedDevice.pose = { headingDeg: headingDeg - declinationDeg, pitchDeg: 0 };
    await advanceTime(MINUTE_MS, MINUTE_MS / 4);

    const frame = readShownFrame();
    steps.push({
      minute,
      timeMs: Date.now(),
      headingDeg,
      frame,
      ageMin: Math.floor((Date.now() - Date.parse(frame.timestamp)) / MINUTE_MS),
      centreLabel: screen.getByRole('summary').children[0].children.join(''),
      texts: within(screen.getByTestId('ar-screen'))
        .getAllByText(/[a-z]/)
        .map((node) => node.children.join(''))
        .join('\n'),
    });
  }
  return steps;
}
