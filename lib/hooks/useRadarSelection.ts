import { useEffect, useMemo } from 'react';

import { type RadarSelection, selectActiveRadar } from '@/lib/feed/radarSelection';
import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { getSelectionPoint } from '@/lib/radar/selectRadar';
import { useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Returns the selection among the live radars, whether or not sample data is on. */
export function useRadarSelection(): RadarSelection {
  const vantage = useSavedVantagePoint();
  const selectionPoint = useActiveRadarStore((state) => getSelectionPoint(state.selectionPoint, vantage));
  const failover = useActiveRadarStore((state) => state.failover);
  const radarOverrideId = useSettingsStore((settings) => settings.radarOverrideId);
  const rangePreference = useSettingsStore((settings) => settings.rangePreference);

  useEffect(() => useActiveRadarStore.setState({ selectionPoint }), [selectionPoint]);

  return useMemo(
    () => selectActiveRadar(selectionPoint, { radarOverrideId, rangePreference }, failover),
    [selectionPoint, radarOverrideId, rangePreference, failover],
  );
}
