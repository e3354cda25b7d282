import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import type { RainScene } from '@/lib/feed/rainScene';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import { patchSettings } from '@/lib/stores/settingsStore';
import { formatAsOf, joinDetails } from '@/lib/text/format';
import { describeNearestRain } from '@/lib/text/rainLabels';

import { TurnArrow } from './TurnArrow';

interface NearestRainLineProps {
  scene: RainScene;
  throttledAttitudeStore: ThrottledAttitudeStore;
  isCurrent: boolean;
  isStale: boolean;
}

function NearestRainText({
  scene,
  throttledAttitudeStore,
  isCurrent,
  isStale,
}: NearestRainLineProps): ReactNode {
  const { nearestRain, isCovered, frame } = scene;
  const asOf = !isCurrent && formatAsOf(frame.timestamp);

  if (nearestRain) {
    return (
      <View style={styles.line}>
        <Icon name="rainy-outline" color="muted" />
        <AppText variant="smallLabel">
          {joinDetails(describeNearestRain(nearestRain, isCovered), asOf)}
        </AppText>
        {nearestRain.distanceKm > 0 && (
          <TurnArrow
            sampler={scene.sampler}
            target={nearestRain}
            throttledAttitudeStore={throttledAttitudeStore}
          />
        )}
      </View>
    );
  }
  if (!isCovered || isStale) return null;

  return (
    <View style={styles.line}>
      <AppText variant="smallLabel">{joinDetails('No rain on this radar', asOf)}</AppText>
      <TextButton label="Try sample data" onPress={() => patchSettings({ sampleData: true })} />
    </View>
  );
}

export function NearestRainLine({
  planView,
  ...textProps
}: NearestRainLineProps & { planView: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {planView}
      <NearestRainText {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  line: {
    flex: 1,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
});
