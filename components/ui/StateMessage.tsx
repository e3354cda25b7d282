import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName | 'spinner';
  title: string;
  description?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, loading or error state. */
export function StateMessage({ icon, title, description, children }: StateMessageProps): ReactNode {
  return (
    <View style={styles.message}>
      {icon === 'spinner' ? (
        <ActivityIndicator size="large" color={colors.accent} />
      ) : (
        <Icon name={icon} size={32} color="muted" />
      )}
      <AppText variant="label" role="heading" isCentred>
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" color="muted" isCentred>
          {description}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
