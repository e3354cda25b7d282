import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RainCanvasProps } from '@/components/ar/rainCanvasProps';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import type { ArMode } from '@/lib/hooks/ar/useArMode';
import { hasUncoveredArea, selectPlanScale } from '@/lib/sky/planView';
import { describePlanHint, describePlanLegend } from '@/lib/text/rainLabels';

import { PlanCanvas } from './PlanCanvas';

const MAX_DIAMETER = 760;

interface ExpandedPlanViewProps extends RainCanvasProps {
  mode: ArMode;
  /** The motion sensors deliver no samples. */
  isStalled: boolean;
}

/** Fills its parent. */
export function ExpandedPlanView({ mode, isStalled, ...canvasProps }: ExpandedPlanViewProps): ReactNode {
  const { scene, nowcast } = canvasProps.rain;
  const [diameter, setDiameter] = useState(0);
  const { radiusKm } = selectPlanScale(nowcast?.target?.distanceKm);
  const isLowered = mode.planViewMode === 'lowered';
  // In a short viewport the legend omits the direction of travel, so that the image is larger.
  const isTall = canvasProps.geometry.arrangement === 'tall';
  const travelBearingDeg = isTall && nowcast ? nowcast.travelBearingDeg : null;
  const legend = describePlanLegend(travelBearingDeg, hasUncoveredArea(scene.sampler, radiusKm));

  const content = (
    <View style={styles.content}>
      <View
        testID="plan-area"
        accessible
        role="img"
        accessibilityLabel={`Rain within ${radiusKm} km, seen from above`}
        style={styles.planArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.floor(Math.min(layout.width, layout.height)))
        }
      >
        {diameter > 0 && <PlanCanvas {...canvasProps} diameter={diameter} isDetailed />}
      </View>
      <View>
        {legend !== '' && (
          <AppText variant="caption" isCentred>
            {legend}
          </AppText>
        )}
        <AppText variant="caption" color={isLowered ? 'muted' : 'accent'} isCentred>
          {describePlanHint({ isLowered, isStalled })}
        </AppText>
      </View>
    </View>
  );
  if (isLowered) return content;

  return (
    <Touchable
      accessibilityLabel="Show the rain on the sky"
      onPress={mode.collapsePlanView}
      hasHaptic
      style={styles.fill}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  planArea: { flex: 1, maxHeight: MAX_DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
