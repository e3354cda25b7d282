import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useImageCache } from '@/lib/hooks/app/useImageCache';
import { patchSettings, useSettingsStore } from '@/lib/stores/settingsStore';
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
        onChange={(sampleData) => patchSettings({ sampleData })}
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
