import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { formatLead } from '@/lib/text/format';

export function EstimateBadge({ leadMin }: { leadMin: number }): ReactNode {
  return (
    <View style={styles.badge}>
      <AppText variant="section" color="onAccent">
        ESTIMATE
      </AppText>
      <AppText variant="caption" color="onAccent">
        {formatLead(leadMin)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.mapBlue,
  },
});
