import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { launchApp } from '../support/app';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

/** Returns `worklet` and every function that it captures, directly or through other worklets. */
function listReachableFunctions(worklet) {
  const capturedFunctions = Object.values(worklet.__closure ?? []).filter(
    (value) => typeof value === 'function',
  );
  return [worklet, ...capturedFunctions.flatMap(listReachableFunctions)];
}

// Calling a plain function on the UI thread throws on a phone, but works in Jest and in a browser.
test('every function that the AR View runs on the UI thread is a worklet', async () => {
  await launchApp();

  const functions = [useAnimatedStyle, useDerivedValue]
    .flatMap((hook) => hook.mock.calls.map(([updater]) => updater))
    .flatMap(listReachableFunctions);

  expect(functions.map(({ name }) => name)).toContain('projectToScreen');
  expect(functions.filter((value) => !value.__workletHash).map(({ name }) => name)).toEqual([]);
});
