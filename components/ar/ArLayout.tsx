import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { FloatingControls } from '@/components/ui/FloatingControls';
import { FontScaleLimitProvider } from '@/components/ui/FontScaleLimitProvider';
import { Panel } from '@/components/ui/Panel';
import { sizes, spacing } from '@/constants/theme';
import type { Viewport } from '@/lib/rain/skyProjection';

import { Crosshair, CROSSHAIR_SIZE } from './Crosshair';

/** A landscape viewport below this height puts its controls side by side, to leave the centre clear. */
const MIN_STACKED_HEIGHT = 500;

interface ArLayoutProps {
  viewport: Viewport;
  headingStrip: ReactNode;
  summary: ReactNode;
  notice: ReactNode;
  chip: ReactNode;
  /** Shown while `rain` is null. */
  stateCard: ReactNode;
  rain: {
    centreLabel: ReactNode;
    centreAction: ReactNode;
    nearestRain: ReactNode;
    playback: ReactNode;
  } | null;
}

export function ArLayout({
  viewport,
  headingStrip,
  summary,
  notice,
  chip,
  stateCard,
  rain,
}: ArLayoutProps): ReactNode {
  const isSideBySide = viewport.height < MIN_STACKED_HEIGHT && viewport.width > viewport.height;
  const groupStyle = [styles.group, !isSideBySide && styles.narrow];
  const panelStyle = isSideBySide && styles.row;
  const cellStyle = isSideBySide && styles.fill;

  return (
    <>
      {rain && (
        <FontScaleLimitProvider>
          <View style={styles.centre}>
            <Crosshair />
            <View style={[styles.centreLabels, isSideBySide && styles.row]}>
              {rain.centreLabel}
              {rain.centreAction}
            </View>
          </View>
        </FontScaleLimitProvider>
      )}
      <FloatingControls>
        <View style={groupStyle}>
          <Panel style={panelStyle}>
            <View style={cellStyle}>{headingStrip}</View>
            {summary && <View style={cellStyle}>{summary}</View>}
          </Panel>
          <View style={[styles.messages, isSideBySide && styles.messageRow]}>
            {notice && <View style={isSideBySide && styles.besideCrosshair}>{notice}</View>}
            <View style={[styles.chipArea, isSideBySide && styles.besideCrosshair]}>
              <ChipRow>{chip}</ChipRow>
            </View>
          </View>
        </View>
        {rain ? (
          <Panel style={[groupStyle, panelStyle]}>
            <View style={cellStyle}>{rain.nearestRain}</View>
            <View style={cellStyle}>{rain.playback}</View>
          </Panel>
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stateArea}>
            <Panel style={styles.stateCard}>{stateCard}</Panel>
          </ScrollView>
        )}
      </FloatingControls>
    </>
  );
}

const styles = StyleSheet.create({
  group: { width: '100%', alignSelf: 'center', pointerEvents: 'box-none' },
  narrow: { maxWidth: sizes.maxContentWidth },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  messages: { gap: 2, marginTop: 6, pointerEvents: 'box-none' },
  messageRow: { flexDirection: 'row', justifyContent: 'space-between' },
  besideCrosshair: { width: '45%' },
  chipArea: { pointerEvents: 'box-none' },
  centre: {
    position: 'absolute',
    top: '50%',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -CROSSHAIR_SIZE / 2,
    pointerEvents: 'box-none',
  },
  centreLabels: { alignItems: 'center', gap: 6, pointerEvents: 'box-none' },
  stateArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  stateCard: { width: '100%', maxWidth: 340 },
});
