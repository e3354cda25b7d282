import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { findCoverageSuggestion, findOutOfRangeDistanceKm, isCovered } from '@/lib/radar/coverage';
import { patchSettings, useSettingsStore } from '@/lib/stores/settingsStore';
import { describeMissingCoverage } from '@/lib/text/radarLabels';

/** Outside the active radar's coverage, offers the change that restores it, or shows why there is none. */
export function CoverageHelp(): ReactNode {
  const settings = useSettingsStore();
  const vantage = useVantagePoint();
  const product = useActiveProduct();
  if (!vantage || !product || isCovered(vantage, product)) return null;

  const suggestion = findCoverageSuggestion(vantage, settings);
  if (suggestion)
    return <Button label={suggestion.label} onPress={() => patchSettings(suggestion.changes)} />;

  return <Chip icon="radio-outline" label={describeMissingCoverage(findOutOfRangeDistanceKm(vantage))} />;
}
