import type { RatingBand } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/use-theme';
import { AppText } from './AppText';

interface BadgeProps extends ViewProps {
  label: string;
  /** Takes a rating band's colours instead of the primary ones. */
  band?: RatingBand;
}

export function Badge({ label, band, style, ...viewProps }: BadgeProps): ReactElement {
  const { colors, ratingColors } = useTheme();
  const { container, text } = band ? ratingColors[band] : { container: colors.primaryContainer, text: colors.primary };
  return (
    <View {...viewProps} style={[styles.badge, { backgroundColor: container }, style]}>
      <AppText variant="detail" weight="semibold" style={{ color: text }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.badge },
});
