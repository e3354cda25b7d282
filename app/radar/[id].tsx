import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RadarSheet } from '@/components/map/RadarSheet';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { findRadar } from '@/lib/radar/catalogue';

export default function RadarRoute(): ReactNode {
  const radar = findRadar(useLocalSearchParams<{ id: string }>().id);
  return radar ? <RadarSheet radar={radar} /> : <NotFoundScreen />;
}
