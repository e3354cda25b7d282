import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ButtonRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';

import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { LocationSection } from './LocationSection';
import { RadarSection } from './RadarSection';
import { RangeSection } from './RangeSection';
import { SampleModeSection } from './SampleModeSection';

export function SettingsScreen(): ReactNode {
  const router = useRouter();

  return (
    <ScrollScreen>
      <SampleModeSection />
      <RadarSection />
      <RangeSection />
      <LocationSection />
      <AppearanceSection />
      <DataSection />
      <Section>
        <ButtonRow
          icon="information-circle-outline"
          label="About Rainward"
          description="Rain colours, data source and privacy"
          onPress={() => router.navigate('/about')}
        >
          <Icon name="chevron-forward" color="muted" />
        </ButtonRow>
      </Section>
    </ScrollScreen>
  );
}
