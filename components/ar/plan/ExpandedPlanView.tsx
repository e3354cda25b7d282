import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { hasUncoveredArea } from '@/lib/sky/planView';
import { describePlanLegend } from '@/lib/text/rainLabels';

import { PlanCanvas, type PlanViewProps } from './PlanCanvas';

const MAX_DIAMETER = 760;

interface ExpandedPlanViewProps extends PlanViewProps {
  /** Null while the device is lowered: only raising it returns to the sky. */
  onCollapse: (() => void) | null;
}

/** Fills its parent. */
export function ExpandedPlanView({ onCollapse, ...planProps }: ExpandedPlanViewProps): ReactNode {
  const { sampler, scale, travelBearingDeg } = planProps;
  const [diameter, setDiameter] = useState(0);
  const legend = describePlanLegend(travelBearingDeg, hasUncoveredArea(sampler, scale.radiusKm));

  const content = (
    <View style={styles.content}>
      <View
        testID="plan-area"
        accessible
        role="img"
        accessibilityLabel={`Rain within ${scale.radiusKm} km, seen from above`}
        style={styles.planArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setDiameter(Math.floor(Math.min(layout.width, layout.height)))
        }
      >
        {diameter > 0 && <PlanCanvas {...planProps} diameter={diameter} isDetailed />}
      </View>
      <View>
        {legend !== '' && (
          <AppText variant="caption" isCentred>
            {legend}
          </AppText>
        )}
        <AppText variant="caption" color={onCollapse ? 'accent' : 'muted'} isCentred>
          {onCollapse ? 'Tap to see the rain on the sky' : 'Raise your phone to see the rain on the sky'}
        </AppText>
      </View>
    </View>
  );
  if (!onCollapse) return content;

  return (
    <Touchable
      accessibilityLabel="Show the rain on the sky"
      onPress={onCollapse}
      hasHaptic
      style={styles.fill}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  planArea: { flex: 1, maxHeight: MAX_DIAMETER, alignItems: 'center', justifyContent: 'center' },
});
