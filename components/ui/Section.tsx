import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A grouped card with a separator between its children. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && (
        <AppText variant="section" color="muted" role="heading" style={styles.outsideText}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(
          children,
          (child, index) => child && <View style={index > 0 && styles.separated}>{child}</View>,
        )}
      </View>
      {footer && (
        <AppText variant="caption" color="muted" style={styles.outsideText}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  outsideText: { marginHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
});
