import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import type { RainScene } from '@/lib/feed/rainScene';
import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import { patchSettings } from '@/lib/stores/settingsStore';
import { formatAsOf, joinDetails } from '@/lib/text/format';
import { describeNearestRain } from '@/lib/text/rainLabels';

const AHEAD_TOLERANCE_DEG = 10;

const TURNS = {
  left: { icon: 'arrow-back', label: 'Turn left' },
  right: { icon: 'arrow-forward', label: 'Turn right' },
  ahead: { icon: 'arrow-up', label: 'Straight ahead' },
} as const;

interface NearestRainLineProps {
  scene: RainScene;
  throttledAttitudeStore: ThrottledAttitudeStore;
  isCurrent: boolean;
  isStale: boolean;
}

function TurnArrow({
  bearingDeg,
  throttledAttitudeStore,
}: {
  bearingDeg: number;
  throttledAttitudeStore: ThrottledAttitudeStore;
}): ReactNode {
  const turn = useStore(throttledAttitudeStore, ({ attitude }) => {
    if (!attitude) return null;
    const turnDeg = getAngleDifferenceDeg(attitude.headingDeg, bearingDeg);
    if (Math.abs(turnDeg) <= AHEAD_TOLERANCE_DEG) return TURNS.ahead;
    return turnDeg < 0 ? TURNS.left : TURNS.right;
  });
  if (!turn) return null;

  return (
    <View accessible role="img" accessibilityLabel={turn.label}>
      <Icon name={turn.icon} color="text" />
    </View>
  );
}

export function NearestRainLine({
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
          <TurnArrow bearingDeg={nearestRain.bearingDeg} throttledAttitudeStore={throttledAttitudeStore} />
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

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
});
