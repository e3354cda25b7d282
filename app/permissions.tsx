import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { PermissionsGate } from '@/components/navigation/PermissionsGate';
import { useOnboardingStore } from '@/lib/stores/onboardingStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

export default function PermissionsRoute(): ReactNode {
  const hasCompletedGate = useOnboardingStore((state) => state.hasCompletedGate);
  const isManual = useSettingsStore((settings) => settings.locationSource === 'manual');
  return hasCompletedGate ? <Redirect href={isManual ? '/map' : '/'} /> : <PermissionsGate />;
}
