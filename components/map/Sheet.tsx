import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast } from '@/components/Toast';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { spacing } from '@/constants/theme';

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  headerAction?: ReactNode;
}

interface SheetProps extends SheetHeaderProps {
  buttons: ReactNode;
  children: ReactNode;
}

export function SheetHeader({ title, subtitle, headerAction }: SheetHeaderProps): ReactNode {
  const router = useRouter();

  return (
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
  );
}

/** The toast follows the `buttons` that cause it, where it is in view at every height of the sheet. */
export function Sheet({ buttons, children, ...headerProps }: SheetProps): ReactNode {
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <SheetHeader {...headerProps} />
        <View style={styles.buttons}>{buttons}</View>
        <Toast />
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
