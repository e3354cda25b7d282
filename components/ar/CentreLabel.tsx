import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { spacing } from '@/constants/theme';
import type { ArRain } from '@/lib/hooks/ar/useArRain';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import { getCentreReading } from '@/lib/rain/centreReading';
import type { Arrangement } from '@/lib/sky/arrangement';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { formatAsOf, joinDetails } from '@/lib/text/format';
import { describeCentre } from '@/lib/text/rainLabels';

interface CentreLabelProps {
  rain: ArRain;
  throttledAttitudeStore: ThrottledAttitudeStore;
  arrangement: Arrangement;
}

export function CentreLabel({ rain, throttledAttitudeStore, arrangement }: CentreLabelProps): ReactNode {
  const { scene, isCurrent, isStale } = rain;
  const virtualHeightM = useSettingsStore((settings) => settings.virtualHeightM);
  const text = useStore(
    throttledAttitudeStore,
    useShallow(
      ({ attitude }) =>
        attitude &&
        describeCentre(getCentreReading({ ...scene, isStale, direction: attitude, virtualHeightM })),
    ),
  );
  if (!text) return null;

  const detail = joinDetails(
    text.detail,
    scene.isEstimate ? 'estimate' : !isCurrent && formatAsOf(scene.frame.timestamp),
  );
  return (
    <Panel accessible role="summary" style={[styles.panel, styles[arrangement]]}>
      <AppText variant={arrangement === 'tall' ? 'title' : 'label'} isCentred>
        {text.label}
      </AppText>
      {detail !== '' && (
        <AppText variant="caption" color={isCurrent ? 'text' : 'warning'} isCentred>
          {detail}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
  tall: { paddingVertical: 6 },
  short: { paddingVertical: spacing.xs },
  wide: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, paddingVertical: 6 },
});
