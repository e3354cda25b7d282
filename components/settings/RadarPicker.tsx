import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OptionRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { sizes, spacing } from '@/constants/theme';
import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { type RadarGroup, searchRadars } from '@/lib/radar/searchRadars';
import { chooseRadar, useSettingsStore } from '@/lib/stores/settingsStore';
import { describeRadarDistance } from '@/lib/text/radarLabels';

import { SearchField } from './SearchField';

interface RadarOptionProps {
  /** Null is the automatic choice. */
  radarId: string | null;
  label: string;
  description: string;
}

function RadarOption({ radarId, label, description }: RadarOptionProps): ReactNode {
  const router = useRouter();
  const isSelected = useSettingsStore((settings) => settings.radarOverrideId === radarId);

  function handleSelect(): void {
    chooseRadar(radarId);
    router.dismissTo('/settings');
  }

  return (
    <OptionRow label={label} description={description} isSelected={isSelected} onSelect={handleSelect} />
  );
}

function StateGroup({ group }: { group: RadarGroup }): ReactNode {
  const vantage = useSavedVantagePoint();
  return (
    <View style={styles.group}>
      <Section title={group.stateName}>
        {group.radars.map((radar) => (
          <RadarOption
            key={radar.id}
            radarId={radar.id}
            label={radar.name}
            description={describeRadarDistance(radar, vantage)}
          />
        ))}
      </Section>
    </View>
  );
}

function AutomaticGroup(): ReactNode {
  return (
    <View style={styles.group}>
      <Section>
        <RadarOption radarId={null} label="Automatic (nearest)" description="Changes radar as you move" />
      </Section>
    </View>
  );
}

export function RadarPicker(): ReactNode {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<RadarGroup>>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      <View style={styles.content}>
        <SearchField label="Search by name or state" value={query} onChange={changeQuery} />
        <FlashList
          ref={listRef}
          data={searchRadars(query)}
          keyExtractor={(group) => group.stateName}
          renderItem={({ item }) => <StateGroup group={item} />}
          ListHeaderComponent={query.trim() === '' ? AutomaticGroup : null}
          ListEmptyComponent={
            <StateMessage
              icon="search-outline"
              title="No radars found"
              description="Try a nearby city, or a state such as Queensland."
            />
          }
          contentInsetAdjustmentBehavior="automatic"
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
  group: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
