import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/use-theme';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'tinted' | 'dashed';
}

export function Card({ variant = 'plain', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  plain: { backgroundColor: colors.surface, borderColor: colors.divider },
  tinted: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryOutline },
  dashed: { borderStyle: 'dashed', borderColor: colors.outline },
}));
