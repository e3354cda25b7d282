import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/ui/SearchField';
import { SectionItem } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { sizes, spacing } from '@/constants/theme';
import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import type { Radar } from '@/lib/radar/catalogue';
import { buildRadarList, type RadarListRow } from '@/lib/radar/radarList';
import { joinDetails } from '@/lib/text/format';
import { describeRadarDistance } from '@/lib/text/radarLabels';

/** Exceeds the list's height, so that `scrollToIndex` uses measured row heights instead of estimates. */
const DRAW_DISTANCE = 20_000;

interface RadarSearchListProps {
  renderRadar: (radar: Radar, description: string) => ReactNode;
  /** Shown above the radars while the query is blank. */
  header?: ReactNode;
  /** The radar to have in view on opening. */
  initialRadarId?: string | null;
}

/** A search field over every radar, with the nearest first and the rest grouped by state. */
export function RadarSearchList({ renderRadar, header, initialRadarId }: RadarSearchListProps): ReactNode {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<RadarListRow>>(null);
  const insets = useSafeAreaInsets();
  const vantage = useSavedVantagePoint();
  // A later fix must not insert or reorder rows under the user's finger.
  const [initialVantage] = useState(vantage);
  const rows = buildRadarList(query, initialVantage);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  function centreInitialRadar(): void {
    const index = rows.findIndex(({ radar }) => radar.id === initialRadarId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function describeRow({ radar, townName }: RadarListRow): string {
    return joinDetails(townName && `Nearest to ${townName}`, describeRadarDistance(radar, vantage));
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <View style={styles.content}>
        <SearchField label="Search by radar, town or state" value={query} onChange={changeQuery} />
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={({ groupTitle, radar }) => `${groupTitle}/${radar.id}`}
          renderItem={({ item: row }) => (
            <View style={[styles.row, row.isLastInGroup && styles.groupEnd]}>
              <SectionItem title={row.groupTitle} isFirst={row.isFirstInGroup} isLast={row.isLastInGroup}>
                {renderRadar(row.radar, describeRow(row))}
              </SectionItem>
            </View>
          )}
          ListHeaderComponent={
            header && query.trim() === '' ? <View style={[styles.row, styles.groupEnd]}>{header}</View> : null
          }
          ListEmptyComponent={
            <StateMessage
              icon="search-outline"
              title="No radars found"
              description="Try a nearby city, or a state such as Queensland."
            />
          }
          drawDistance={DRAW_DISTANCE}
          onLoad={centreInitialRadar}
          // iOS clamps `scrollTo` without the automatic inset, which would leave the last row under the tab bar.
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          // iOS sets this inset only when the keyboard moves, so the list must not remount while typing.
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  row: { paddingHorizontal: spacing.lg },
  groupEnd: { paddingBottom: spacing.xl },
});
