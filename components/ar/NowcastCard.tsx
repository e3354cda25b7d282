import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { spacing } from '@/constants/theme';
import type { Nowcast } from '@/lib/feed/feedNowcast';
import { patchSettings } from '@/lib/stores/settingsStore';
import { DETAIL_SEPARATOR } from '@/lib/text/format';
import { describeOutlookAloud, describeStatement } from '@/lib/text/outlookLabels';

import { RainChanceChart } from './RainChanceChart';

const MAX_COMPACT_STATEMENT_COUNT = 3;

interface NowcastCardProps {
  nowcast: Nowcast;
  /** Shown at the card's left. */
  planView: ReactNode;
  /** Shown after the statement that names `nowcast.target`. */
  turnArrow: ReactNode;
  /** On a short screen, a long outlook leaves out its chart so that the card stays below the crosshair. */
  isCompact: boolean;
}

/** A screen reader gets the whole card from the headline. Grouping the card instead would hide its controls. */
function Headline({ nowcast }: { nowcast: Nowcast }): ReactNode {
  const { statements, asOfTimestamp } = nowcast;
  const text = describeStatement(statements[0], asOfTimestamp);
  const [mainText] = text.split(DETAIL_SEPARATOR);

  return (
    <AppText variant="label" accessibilityLabel={describeOutlookAloud(nowcast, asOfTimestamp)}>
      {mainText}
      {mainText !== text && (
        <AppText style={styles.qualifier} variant="smallLabel">
          {text.slice(mainText.length)}
        </AppText>
      )}
    </AppText>
  );
}

export function NowcastCard({ nowcast, planView, turnArrow, isCompact }: NowcastCardProps): ReactNode {
  const { statements, target, chances, isRadarDry, asOfTimestamp } = nowcast;
  const hasChartSpace = !isCompact || statements.length <= MAX_COMPACT_STATEMENT_COUNT;

  return (
    <View style={styles.card}>
      {planView}
      <View style={styles.content}>
        {statements.map((statement, index) => (
          <View key={index} style={styles.line}>
            {index === 0 ? (
              <Headline nowcast={nowcast} />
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
        {chances && hasChartSpace && <RainChanceChart chances={chances} />}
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
  qualifier: { fontWeight: '400' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // A fixed size keeps the text still when the arrow is hidden.
  arrow: { width: 20, height: 18, alignItems: 'center', justifyContent: 'center' },
});
