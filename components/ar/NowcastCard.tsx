import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { spacing } from '@/constants/theme';
import type { Nowcast } from '@/lib/feed/feedNowcast';
import { patchSettings } from '@/lib/stores/settingsStore';
import { describeOutlookAloud, describeStatement } from '@/lib/text/outlookLabels';

import { RainChanceChart } from './RainChanceChart';

interface NowcastCardProps {
  nowcast: Nowcast;
  /** Shown at the card's left. */
  planView?: ReactNode;
  /** Shown after the statement that names `nowcast.target`. */
  turnArrow: ReactNode;
}

/** A screen reader gets the whole card from the headline. Grouping the card instead would hide its controls. */
export function NowcastCard({ nowcast, planView, turnArrow }: NowcastCardProps): ReactNode {
  const { statements, target, chances, isRadarDry, asOfTimestamp } = nowcast;

  return (
    <View style={styles.card}>
      {planView}
      <View style={styles.content}>
        {statements.map((statement, index) => (
          <View key={index} style={styles.line}>
            {index === 0 ? (
              <AppText variant="label" accessibilityLabel={describeOutlookAloud(nowcast, asOfTimestamp)}>
                {describeStatement(statement, asOfTimestamp)}
              </AppText>
            ) : (
              <AppText variant="caption" accessible={false} importantForAccessibility="no">
                {describeStatement(statement, asOfTimestamp)}
              </AppText>
            )}
            {'rainCell' in statement && statement.rainCell === target && (
              <View style={styles.arrow}>{turnArrow}</View>
            )}
          </View>
        ))}
        {chances && <RainChanceChart chances={chances} />}
        {isRadarDry && (
          <View style={styles.line}>
            <PillButton label="Try sample data" onPress={() => patchSettings({ sampleData: true })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // A fixed size keeps the text still when the arrow is hidden.
  arrow: { width: 20, height: 18, alignItems: 'center', justifyContent: 'center' },
});
