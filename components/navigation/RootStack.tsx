import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOnboardingStore } from '@/lib/stores/onboardingStore';

import { getSheetOptions, HEADERLESS_OPTIONS } from './navigationOptions';

const ANDROID_SHEET_HEIGHTS = { radar: 440, overlays: 640 };

export function RootStack(): ReactNode {
  const hasCompletedGate = useOnboardingStore((state) => state.hasCompletedGate);
  const { height } = useWindowDimensions();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={HEADERLESS_OPTIONS}>
      <Stack.Protected guard={hasCompletedGate}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="radar/[id]" options={getSheetOptions(ANDROID_SHEET_HEIGHTS.radar / height)} />
        <Stack.Screen name="overlays" options={getSheetOptions(ANDROID_SHEET_HEIGHTS.overlays / height)} />
        <Stack.Screen name="add-radar" options={{ presentation: 'modal' }} />
      </Stack.Protected>
      <Stack.Screen name="permissions" />
    </Stack>
  );
}
