import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { useVantagePoint } from '@/lib/hooks/useVantagePoint';
import { RADARS } from '@/lib/radar/catalogue';
import { findCoverageRemedy, isCovered } from '@/lib/radar/coverage';
import { findNearestRadar } from '@/lib/radar/selectRadar';
import { updateSettings, useSettingsStore } from '@/lib/stores/settingsStore';
import { describeRadarDistance } from '@/lib/text/radarLabels';

/** Outside the active radar's coverage, offers the change that restores it, or says why none would. */
export function CoverageHelp(): ReactNode {
  const settings = useSettingsStore();
  const vantage = useVantagePoint();
  const product = useActiveProduct();
  if (!vantage || !product || isCovered(vantage, product)) return null;

  const remedy = findCoverageRemedy(vantage, settings);
  if (remedy) return <Button label={remedy.label} onPress={() => updateSettings(remedy.changes)} />;

  const distance = describeRadarDistance(findNearestRadar(RADARS, vantage), vantage);
  return <Chip icon="radio-outline" label={`Nearest radar is ${distance}`} />;
}
