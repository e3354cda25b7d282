import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { RadarSearchList } from '@/components/RadarSearchList';
import { Toast } from '@/components/Toast';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useListedOverlays } from '@/lib/hooks/map/useListedOverlays';
import { countUsedSlots, getRadarDisplayState } from '@/lib/map/overlays';
import type { Radar } from '@/lib/radar/catalogue';
import { fitMapToOverlays, showRadarOverlay } from '@/lib/stores/overlayStore';
import { joinDetails } from '@/lib/text/format';
import { describeUsedSlots } from '@/lib/text/mapLabels';

import { SheetHeader } from './Sheet';

function addRadar(radar: Radar): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  showRadarOverlay(radar.id);
  fitMapToOverlays();
}

/** It stays open, so that each further radar takes one tap. */
export function AddRadarScreen(): ReactNode {
  const overlays = useListedOverlays();

  function renderRadar(radar: Radar, description: string): ReactNode {
    if (getRadarDisplayState(overlays, radar.id) !== 'idle') {
      return (
        <Row label={radar.name} description={joinDetails(description, 'On the map')}>
          <Icon name="checkmark-circle" size={24} color="success" />
        </Row>
      );
    }
    return (
      <Touchable
        accessibilityLabel={`Add ${radar.name}. ${description}`}
        onPress={() => addRadar(radar)}
        hasHaptic
      >
        <Row label={radar.name} description={description}>
          <Icon name="add-circle-outline" size={24} />
        </Row>
      </Touchable>
    );
  }

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
      <View style={styles.header}>
        <SheetHeader title="Add radar" subtitle={describeUsedSlots(countUsedSlots(overlays))} />
      </View>
      <RadarSearchList renderRadar={renderRadar} />
      <Toast style={styles.toast} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  toast: { padding: spacing.sm },
});
