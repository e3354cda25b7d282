import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import type { SunDirection } from '@/lib/attitude/sunDirection';
import type { ThrottledAttitudeStore } from '@/lib/hooks/ar/useCameraAttitude';
import { describeAlignmentSteps, formatBearing } from '@/lib/text/alignmentLabels';

interface AlignmentCardProps {
  sun: SunDirection | null;
  throttledAttitudeStore: ThrottledAttitudeStore;
  onDone: () => void;
}

export function AlignmentCard({ sun, throttledAttitudeStore, onDone }: AlignmentCardProps): ReactNode {
  const heading = useStore(
    throttledAttitudeStore,
    ({ attitude }) => attitude && formatBearing(attitude.headingDeg),
  );

  return (
    <View style={styles.card}>
      <View style={styles.titleLine}>
        <AppText variant="label" role="heading">
          Line up the sky
        </AppText>
        <AppText variant="smallLabel" color="muted" style={styles.heading}>
          {heading}
        </AppText>
        <TextButton label="Done" onPress={onDone} />
      </View>
      <AppText variant="caption">{describeAlignmentSteps(sun)}</AppText>
      {sun && (
        <AppText variant="caption" color="warning">
          Never look at the sun. Watch the screen.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: -spacing.sm },
  heading: { flexGrow: 1, flexShrink: 0 },
});
