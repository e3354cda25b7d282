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
import {
  APP_VERSION,
  BUREAU_COPYRIGHT_URL,
  BUREAU_NAME,
  BUREAU_WARNINGS_URL,
  GEONAMES_LICENCE_URL,
} from '@/constants/app';
import { spacing } from '@/constants/theme';
import { INTENSITY_NAMES } from '@/lib/rain/intensity';

interface LinkRowProps {
  label: string;
  description: string;
  url: string;
}

function LinkRow({ label, description, url }: LinkRowProps): ReactNode {
  return (
    <ButtonRow label={label} description={description} onPress={() => Linking.openURL(url)}>
      <Icon name="open-outline" />
    </ButtonRow>
  );
}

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
      <Section title="Rain estimates">
        <AppText style={styles.padded}>
          Rainward tracks how the rain moved in the last few radar images, and assumes that it will keep going
          the same way. It can’t tell when a shower will form, grow or die out, or what lies beyond the
          radar’s range. Treat its times as a guide, and check the Bureau’s warnings when storms are about.
        </AppText>
        <LinkRow label="Weather warnings" description="On the Bureau’s website" url={BUREAU_WARNINGS_URL} />
      </Section>
      <Section title="Radar data">
        <AppText style={styles.padded}>Radar data © Commonwealth of Australia, {BUREAU_NAME}</AppText>
        <AppText style={styles.padded}>
          Rainward is unofficial, and is no substitute for weather warnings. Radar can miss rain, and can show
          rain that never reaches the ground.
        </AppText>
        <LinkRow label="Copyright notice" description="On the Bureau’s website" url={BUREAU_COPYRIGHT_URL} />
      </Section>
      <Section title="Town names">
        <AppText style={styles.padded}>
          The towns in the radar search are selected from GeoNames (geonames.org).
        </AppText>
        <LinkRow
          label="Creative Commons licence"
          description="Attribution 4.0 (CC BY 4.0)"
          url={GEONAMES_LICENCE_URL}
        />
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
