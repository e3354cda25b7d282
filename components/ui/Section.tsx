import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

interface SectionItemProps {
  title: string;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="section" color="muted" role="heading" style={styles.outsideText}>
      {title}
    </AppText>
  );
}

/** A grouped card with a separator between its children. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title && <SectionTitle title={title} />}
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

/** One row of a `Section`, for a list that renders each row separately. */
export function SectionItem({ title, isFirst, isLast, children }: SectionItemProps): ReactNode {
  return (
    <View style={styles.section}>
      {isFirst && <SectionTitle title={title} />}
      <View style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
        <View style={!isFirst && styles.separated}>{children}</View>
      </View>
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
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
});
