import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

/** The app's mark and name. */
export function AppIdentity({ caption }: { caption: string }): ReactNode {
  return (
    <View style={styles.identity}>
      <Image source={require('@/assets/splash-icon.png')} style={styles.logo} />
      <AppText variant="display" role="heading">
        Rainward
      </AppText>
      <AppText color="muted" isCentred>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  logo: { width: 96, height: 96 },
});
