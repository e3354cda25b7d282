import { fireEvent } from '@testing-library/react-native';

import { enterBackground, enterForeground, getSlider, navigateTo, pressControl } from './app';

export async function chooseOption(name) {
  await navigateTo('/settings');
  await pressControl(new RegExp(`^${name}`), 'radio');
}

export async function toggleSwitch(name) {
  await navigateTo('/settings');
  await pressControl(name, 'switch');
}

export async function moveSlider(name, value) {
  await navigateTo('/settings');
  await fireEvent(getSlider(name), 'valueChange', value);
}

/** Runs `applyChange` while the app is in the background. */
export async function changeSystemSettings(applyChange) {
  await enterBackground();
  applyChange();
  await enterForeground();
}
