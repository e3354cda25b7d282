import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { launchApp, pressControl } from '../support/app';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

function listUpdaters() {
  return [useAnimatedStyle, useDerivedValue].flatMap((hook) => hook.mock.calls.map(([updater]) => updater));
}

/** Returns `worklet` and every function that it captures, directly or through other worklets. */
function listReachableFunctions(worklet) {
  const capturedFunctions = (worklet.__closure ?? []).filter((value) => typeof value === 'function');
  return [worklet, ...capturedFunctions.flatMap(listReachableFunctions)];
}

// Jest and a browser run a worklet on the JavaScript thread, where it can call any function. A phone throws.
describe('the worklets of the AR View', () => {
  beforeEach(async () => {
    await launchApp();
    // Mounts the sun marker.
    await pressControl(/^Facing/);
  });

  test('capture no function that is not a worklet', () => {
    const functions = listUpdaters().flatMap(listReachableFunctions);

    expect(functions.map(({ name }) => name)).toContain('projectToScreen');
    expect(functions.filter((value) => !value.__workletHash).map(({ name }) => name)).toEqual([]);
  });

  // A module's worklet captures its closure when it is defined, so a later declaration is still undefined.
  test('capture no value before its definition', () => {
    const functions = listUpdaters().flatMap(listReachableFunctions);

    expect(functions.filter((value) => value.__closure?.includes(undefined)).map(({ name }) => name)).toEqual(
      [],
    );
  });
});
