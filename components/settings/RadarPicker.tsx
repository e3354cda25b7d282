import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RadarSearchList } from '@/components/RadarSearchList';
import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { usePinPlacement } from '@/lib/hooks/location/usePinPlacement';
import { needsManualPlacement } from '@/lib/location/locationConditions';
import type { Radar } from '@/lib/radar/catalogue';
import { placePin } from '@/lib/stores/locationActions';
import { chooseRadar, useSettingsStore } from '@/lib/stores/settingsStore';

export function RadarPicker(): ReactNode {
  const router = useRouter();
  const radarOverrideId = useSettingsStore((settings) => settings.radarOverrideId);
  const { hasMap } = usePinPlacement();
  const location = useLocationConditions();
  const isPlacingPin = !hasMap && needsManualPlacement(location);

  /** A null `radar` is the automatic choice. */
  function handleSelect(radar: Radar | null): void {
    chooseRadar(radar?.id ?? null);
    router.dismissTo('/settings');
    if (radar && isPlacingPin) {
      placePin(radar);
      router.navigate('/');
    }
  }

  return (
    <>
      {isPlacingPin && (
        <AppText variant="caption" color="muted" isCentred style={styles.note}>
          You’ll see the rain from the site of the radar you choose.
        </AppText>
      )}
      <RadarSearchList
        initialRadarId={radarOverrideId}
        header={
          <Section>
            <OptionRow
              label="Automatic (nearest)"
              description="Changes radar as you move"
              isSelected={radarOverrideId === null}
              onSelect={() => handleSelect(null)}
            />
          </Section>
        }
        renderRadar={(radar, description) => (
          <OptionRow
            label={radar.name}
            description={description}
            isSelected={radar.id === radarOverrideId}
            onSelect={() => handleSelect(radar)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
