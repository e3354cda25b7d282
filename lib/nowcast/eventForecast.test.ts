import { NO_DATA } from '@/lib/rain/rainGrid';

import { forecastCessation, forecastOnset } from './eventForecast';

/** Returns a member that is dry until `step`. */
const buildOnsetMember = (step) => [...Array(step).fill(0), 5];

describe('forecastOnset', () => {
  test('the probability is the fraction of all members, exited ones too, that are wet within the lead', () => {
    expect(forecastOnset([buildOnsetMember(6), buildOnsetMember(7), [0], [0]], 30).probability).toBe(0.25);
  });

  test('neither level 1 nor the caption is an onset', () => {
    expect(forecastOnset([[0, 1, NO_DATA]], 30)).toEqual({ probability: 0, window: null });
  });

  test('the window spans the 10th to the 90th percentile', () => {
    const members = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map(buildOnsetMember);

    expect(forecastOnset(members, 60).window).toEqual({ earliestMin: 10, medianMin: 30, latestMin: 50 });
  });

  test('the window reaches at least 5 minutes each side of the median', () => {
    expect(forecastOnset([buildOnsetMember(4)], 30).window).toEqual({
      earliestMin: 15,
      medianMin: 20,
      latestMin: 25,
    });
  });
});

describe('forecastCessation', () => {
  test.each([
    ['the first of two consecutive dry steps', [5, 0, 5, 1, 0], 15],
    ['found across a caption step', [5, 5, 0, NO_DATA, 0], 10],
  ])('cessation is %s', (_, member, expectedMin) => {
    expect(forecastCessation([member], 30).window.medianMin).toBe(expectedMin);
  });

  test.each([
    ['an exit after one dry step', [5, 0]],
    ['two caption steps', [5, NO_DATA, NO_DATA, 5]],
  ])('%s is no cessation', (_, member) => {
    expect(forecastCessation([member], 30).probability).toBe(0);
  });
});
