import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { patchSettings, useSettingsStore } from '@/lib/stores/settingsStore';

export function SampleModeSection(): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  if (!isSample) return null;

  return (
    <Section footer="The radar, range and location source below are not in use. Choosing one turns sample data off.">
      <Row icon="rainy" label="Sample data is on" description="The rain is made up">
        <TextButton label="Turn off" onPress={() => patchSettings({ sampleData: false })} />
      </Row>
    </Section>
  );
}
