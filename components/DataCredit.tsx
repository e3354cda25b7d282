import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BUREAU_NAME } from '@/constants/app';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Replaces the copyright strip that the app removes from the Bureau's images. */
export function DataCredit(): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  return (
    <AppText variant="footnote" color="muted">
      {isSample ? 'Not real rain' : BUREAU_NAME}
    </AppText>
  );
}
