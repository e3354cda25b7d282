import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { spacing } from '@/constants/theme';
import type { AttitudeLabelStore } from '@/lib/hooks/useCameraAttitude';
import type { RainScene } from '@/lib/radar/rainScene';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { formatAsOf, joinDetails } from '@/lib/text/format';
import { describeCentre } from '@/lib/text/rainLabels';

interface CentreLabelProps {
  scene: RainScene;
  labelStore: AttitudeLabelStore;
  /** False when the frame is stale or not the newest. */
  isCurrent: boolean;
}

export function CentreLabel({ scene, labelStore, isCurrent }: CentreLabelProps): ReactNode {
  const virtualHeightM = useSettingsStore((settings) => settings.virtualHeightM);
  const text = useStore(
    labelStore,
    useShallow(
      ({ attitude }) => attitude && describeCentre({ ...scene, direction: attitude, virtualHeightM }),
    ),
  );
  if (!text) return null;

  const detail = joinDetails(text.detail, !isCurrent && formatAsOf(scene.frame.timestamp));
  return (
    <Panel accessible role="summary" style={styles.panel}>
      <AppText variant="title" isCentred>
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
  panel: { paddingHorizontal: spacing.md, paddingVertical: 6, pointerEvents: 'none' },
});
