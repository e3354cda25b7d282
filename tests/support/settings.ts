import { fireEvent, screen } from '@testing-library/react-native';

import { navigateTo, pressControl } from './app';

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
  await fireEvent(screen.getByRole('slider', { name }), 'valueChange', value);
}
