import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { PermissionsGate } from '@/components/navigation/PermissionsGate';
import { useOnboardingStore } from '@/lib/stores/onboardingStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

export default function PermissionsRoute(): ReactNode {
  const router = useRouter();
  const hasCompletedGate = useOnboardingStore((state) => state.hasCompletedGate);
  const isManual = useSettingsStore((settings) => settings.locationSource === 'manual');

  // `Redirect` would add a second tab navigator when a link opens this route over the first.
  useFocusEffect(
    useCallback(() => {
      if (hasCompletedGate) router.dismissTo(isManual ? '/map' : '/');
    }, [hasCompletedGate, isManual, router]),
  );

  return !hasCompletedGate && <PermissionsGate />;
}
