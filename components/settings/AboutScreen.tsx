import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIdentity } from '@/components/AppIdentity';
import { IntensityBand } from '@/components/IntensityBand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ButtonRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { APP_VERSION, BUREAU_COPYRIGHT_URL, BUREAU_NAME, GEONAMES_LICENCE_URL } from '@/constants/app';
import { spacing } from '@/constants/theme';
import { INTENSITY_NAMES } from '@/lib/rain/palette';

export function AboutScreen(): ReactNode {
  return (
    <ScrollScreen>
      <AppIdentity caption={`Version ${APP_VERSION}`} />
      <Section title="Rain colours">
        <View style={styles.padded}>
          {INTENSITY_NAMES.map((name) => (
            <View key={name} style={styles.legendRow}>
              <AppText style={styles.legendName}>{name}</AppText>
              <IntensityBand name={name} />
            </View>
          ))}
        </View>
      </Section>
      <Section title="Radar data">
        <AppText style={styles.padded}>Radar data © Commonwealth of Australia, {BUREAU_NAME}</AppText>
        <AppText style={styles.padded}>
          Rainward is unofficial, and is no substitute for weather warnings. Radar can miss rain, and can show
          rain that never reaches the ground.
        </AppText>
        <ButtonRow
          label="Copyright notice"
          description="On the Bureau’s website"
          onPress={() => Linking.openURL(BUREAU_COPYRIGHT_URL)}
        >
          <Icon name="open-outline" />
        </ButtonRow>
      </Section>
      <Section title="Town names">
        <AppText style={styles.padded}>
          The towns in the radar search are selected from GeoNames (geonames.org).
        </AppText>
        <ButtonRow
          label="Creative Commons licence"
          description="Attribution 4.0 (CC BY 4.0)"
          onPress={() => Linking.openURL(GEONAMES_LICENCE_URL)}
        >
          <Icon name="open-outline" />
        </ButtonRow>
      </Section>
      <Section title="Privacy">
        <AppText style={styles.padded}>
          Rainward has no account, and sends your position to no one. The Bureau sees which radar you load,
          and the map provider sees the area you view.
        </AppText>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.row },
  legendRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  legendName: { flex: 1 },
});
