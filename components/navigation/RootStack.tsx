import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useOnboardingStore } from '@/lib/stores/onboardingStore';

import { HEADERLESS_OPTIONS, SHEET_OPTIONS } from './navigationOptions';

export function RootStack(): ReactNode {
  const hasCompletedGate = useOnboardingStore((state) => state.hasCompletedGate);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={HEADERLESS_OPTIONS}>
      <Stack.Protected guard={hasCompletedGate}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="radar/[id]" options={SHEET_OPTIONS} />
        <Stack.Screen name="overlays" options={SHEET_OPTIONS} />
      </Stack.Protected>
      <Stack.Screen name="permissions" />
    </Stack>
  );
}
