import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { FloatingControls } from '@/components/ui/FloatingControls';
import { Panel } from '@/components/ui/Panel';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ArGeometry } from '@/lib/hooks/ar/useArGeometry';
import { getCrosshairRect } from '@/lib/sky/centreLabelPlacement';

import { CentreMarks } from './CentreMarks';

interface ArLayoutProps {
  geometry: ArGeometry;
  headingStrip: ReactNode;
  summary: ReactNode;
  notice: ReactNode;
  chip: ReactNode;
  /** Shown while `rain` is null. */
  stateCard: ReactNode;
  rain: {
    centreLabel: ReactNode;
    coverageHelp: ReactNode;
    /** Replaces the crosshair and its label. */
    expandedPlanView: ReactNode;
    card: ReactNode;
    playback: ReactNode;
  } | null;
}

/** One scrolling line, because a second would reach the centre label on a small screen. */
function ChipLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.chipLine}
    >
      <ChipRow>{children}</ChipRow>
    </ScrollView>
  );
}

function TopControls({ geometry, headingStrip, summary, notice, chip }: ArLayoutProps): ReactNode {
  const { arrangement } = geometry;
  if (arrangement === 'wide') {
    return (
      <Panel style={styles.topRow}>
        <View style={styles.fill}>{headingStrip}</View>
        {summary && <View style={[styles.fill, styles.divided]}>{summary}</View>}
      </Panel>
    );
  }
  return (
    <View style={styles.stack}>
      <Panel>
        {headingStrip}
        {summary}
      </Panel>
      {arrangement === 'tall' && notice && <View style={styles.topNotice}>{notice}</View>}
      {arrangement === 'tall' ? <ChipRow>{chip}</ChipRow> : <ChipLine>{chip}</ChipLine>}
    </View>
  );
}

function BottomControls({ geometry, notice, chip, rain }: ArLayoutProps): ReactNode {
  const { arrangement } = geometry;
  if (arrangement === 'wide') {
    const isStacked = Boolean(rain?.expandedPlanView);
    return (
      <View style={isStacked ? [styles.side, styles.spaced] : styles.bottomRow}>
        <Panel style={!isStacked && styles.side}>{rain?.card}</Panel>
        <View style={[styles.spaced, !isStacked && styles.side]}>
          <ChipLine>
            {rain?.coverageHelp}
            {chip}
          </ChipLine>
          {notice}
          <Panel>{rain?.playback}</Panel>
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.stack, styles.spaced, rain && styles.shrinkable]}>
      <View style={styles.coverageHelp}>{rain?.coverageHelp}</View>
      {arrangement === 'short' && notice}
      <Panel style={styles.shrinkable}>
        <ScrollView alwaysBounceVertical={false} style={styles.cardArea}>
          {rain?.card}
        </ScrollView>
        {rain?.playback}
      </Panel>
    </View>
  );
}

/** Fills the space between the top and bottom controls. */
function MiddleArea({ geometry, stateCard, rain }: ArLayoutProps): ReactNode {
  if (!rain) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stateArea}>
        <Panel style={styles.stateCard}>{stateCard}</Panel>
      </ScrollView>
    );
  }
  // The area always includes the crosshair. If the bottom controls do not fit under it, their card scrolls.
  const crosshair = getCrosshairRect(geometry.viewport);
  const canCardReachCrosshair = geometry.arrangement !== 'wide' && !rain.expandedPlanView;
  const minHeight = canCardReachCrosshair
    ? crosshair.y + crosshair.height + spacing.xs - geometry.clearArea.y
    : 0;
  return (
    <View style={[styles.fill, { minHeight }]} onLayout={geometry.onClearAreaLayout}>
      {rain.expandedPlanView}
    </View>
  );
}

export function ArLayout(props: ArLayoutProps): ReactNode {
  const { geometry, rain } = props;
  const hasPlanView = Boolean(rain?.expandedPlanView);
  const body = (
    <>
      <MiddleArea {...props} />
      <BottomControls {...props} />
    </>
  );

  return (
    <>
      {hasPlanView && <View style={[StyleSheet.absoluteFill, styles.planBackdrop]} />}
      {rain && !hasPlanView && <CentreMarks geometry={geometry}>{rain.centreLabel}</CentreMarks>}
      <FloatingControls>
        <TopControls {...props} />
        {hasPlanView && geometry.arrangement === 'wide' ? <View style={styles.planRow}>{body}</View> : body}
      </FloatingControls>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  stack: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', pointerEvents: 'box-none' },
  spaced: { gap: spacing.xs, pointerEvents: 'box-none' },
  shrinkable: { flexShrink: 1 },
  // A ScrollView grows by default, and Yoga would then stretch its panel to the full height available.
  cardArea: { flexGrow: 0 },
  topRow: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.separator },
  chipLine: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  topNotice: { marginTop: spacing.xs },
  bottomRow: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  side: { width: '46%', alignSelf: 'flex-end' },
  coverageHelp: { alignSelf: 'center' },
  planRow: { flex: 1, flexDirection: 'row-reverse', gap: spacing.sm, pointerEvents: 'box-none' },
  planBackdrop: { backgroundColor: colors.raised, opacity: 0.96, pointerEvents: 'none' },
  stateArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  stateCard: { width: '100%', maxWidth: 340 },
});
