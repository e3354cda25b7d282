import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useLiveProduct } from '@/lib/hooks/useActiveProduct';
import { getRangeFallbackNotice } from '@/lib/notices/feedNotices';
import { LARGE_RANGE_KM, STANDARD_RANGE_KM } from '@/lib/radar/selectRadar';
import { chooseRange, useSettingsStore } from '@/lib/stores/settingsStore';

const RANGE_OPTIONS = [
  {
    rangeKm: STANDARD_RANGE_KM,
    name: 'Standard',
    icon: 'contract-outline',
    description: 'Finer detail, over a smaller area',
  },
  {
    rangeKm: LARGE_RANGE_KM,
    name: 'Large',
    icon: 'expand-outline',
    description: 'Reaches further, but is coarser and can miss distant light rain',
  },
] as const;

export function RangeSection(): ReactNode {
  const rangePreference = useSettingsStore((settings) => settings.rangePreference);
  const product = useLiveProduct();
  const fallbackNotice = product && getRangeFallbackNotice(product, rangePreference);

  return (
    <Section title="Range">
      {RANGE_OPTIONS.map(({ rangeKm, name, icon, description }) => (
        <OptionRow
          key={rangeKm}
          icon={icon}
          label={`${name} (${rangeKm} km)`}
          description={description}
          isSelected={rangeKm === rangePreference}
          onSelect={() => chooseRange(rangeKm)}
        />
      ))}
      {fallbackNotice && (
        <AppText variant="caption" color="warning" role="alert" style={styles.notice}>
          {fallbackNotice.message}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.row },
});
