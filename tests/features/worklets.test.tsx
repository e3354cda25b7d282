import vm from 'node:vm';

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

/** It has only the language's built-ins, and the `global.Error` that a nested worklet reads in development. */
const uiRuntime = vm.createContext({ global: { Error } });

function listUpdaters() {
  return [useAnimatedStyle, useDerivedValue].flatMap((hook) => hook.mock.calls.map(([updater]) => updater));
}

/** Returns `worklet` and every function that it captures, directly or through other worklets. */
function listReachableFunctions(worklet) {
  const capturedFunctions = (worklet.__closure ?? []).filter((value) => typeof value === 'function');
  return [worklet, ...capturedFunctions.flatMap(listReachableFunctions)];
}

/** Rebuilds `worklet` as a phone does: from the code that Babel generated for it, and its closure. */
function copyToUiRuntime(worklet) {
  const closure = worklet.__closure?.map((value) => (value?.__workletHash ? copyToUiRuntime(value) : value));
  return vm.runInContext(worklet.__initData.code, uiRuntime).bind({ __closure: closure });
}

// Jest and a browser run a worklet on the JavaScript thread, where it can call any function and read any global.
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

  test('return the same values in a runtime without the globals of the JavaScript thread', () => {
    const updaters = listUpdaters();

    const results = updaters.map((updater) => copyToUiRuntime(updater)());

    expect(results).toEqual(updaters.map((updater) => updater()));
  });
});
