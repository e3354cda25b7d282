/** @jest-environment ./tests/faults/AdelaideEnvironment.js */
import { screen } from '@testing-library/react-native';

import { radarServerMock } from '../mocks/radarServer';
import { launchApp, MINUTE_MS, restartApp } from '../support/app';

beforeEach(() => launchApp());

test('at UTC+10:30 the 03:00 UTC frame shows as 13:30, with its true age', () => {
  expect(screen.getByText('13:30 · 2 min ago')).toBeOnTheScreen();
});

test('at UTC+10:30 a cached frame keeps its time and age', async () => {
  radarServerMock.disconnect();

  await restartApp(10 * MINUTE_MS);

  expect(screen.getByText('Offline – showing 13:30')).toBeOnTheScreen();
  expect(screen.getByText('13:30 · 12 min ago')).toBeOnTheScreen();
});
