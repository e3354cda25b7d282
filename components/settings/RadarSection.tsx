import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ButtonRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useLiveProduct } from '@/lib/hooks/useActiveProduct';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { joinDetails } from '@/lib/text/format';

export function RadarSection(): ReactNode {
  const router = useRouter();
  const radarName = useLiveProduct()?.radar.name;
  const isAutomatic = useSettingsStore((settings) => settings.radarOverrideId === null);

  return (
    <Section>
      <ButtonRow
        icon="radio-outline"
        label="Radar"
        description={joinDetails(isAutomatic && 'Automatic', radarName)}
        onPress={() => router.navigate('/radar-picker')}
      >
        <Icon name="chevron-forward" color="muted" />
      </ButtonRow>
    </Section>
  );
}
