import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { useImageCache } from '@/lib/hooks/useImageCache';
import { updateSettings, useSettingsStore } from '@/lib/stores/settingsStore';
import { formatByteCount } from '@/lib/text/format';

import { SwitchRow } from './SwitchRow';

export function DataSection(): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { byteCount, clearCache } = useImageCache();

  return (
    <Section title="Data">
      <SwitchRow
        icon="rainy-outline"
        label="Sample data"
        description="See made-up rain on a dry day"
        value={isSample}
        onChange={(sampleData) => updateSettings({ sampleData })}
      />
      <ButtonRow
        icon="trash-outline"
        label="Clear cached images"
        description={byteCount ? `${formatByteCount(byteCount)} saved for offline use` : 'No images saved'}
        onPress={clearCache}
      />
    </Section>
  );
}
