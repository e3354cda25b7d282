import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { HEADER_OPTIONS } from '@/components/navigation/navigationOptions';

export const unstable_settings = { anchor: 'settings' };

export default function SettingsLayout(): ReactNode {
  return (
    <Stack screenOptions={HEADER_OPTIONS}>
      <Stack.Screen name="settings" options={{ title: 'Settings' }} />
      <Stack.Screen name="radar-picker" options={{ title: 'Choose a radar' }} />
      <Stack.Screen name="about" options={{ title: 'About' }} />
    </Stack>
  );
}
