import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '@/components/Toast';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { spacing } from '@/constants/theme';

interface SheetProps {
  title: string;
  subtitle: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, subtitle, headerAction, children }: SheetProps): ReactNode {
  const router = useRouter();

  return (
    <>
      <ScrollScreen>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          </View>
          {headerAction}
          <IconButton
            icon="close"
            color="text"
            backgroundColor="raised"
            accessibilityLabel="Close"
            onPress={() => router.dismissTo('/map')}
          />
        </View>
        {children}
      </ScrollScreen>
      <Toast position={{ top: spacing.md }} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
