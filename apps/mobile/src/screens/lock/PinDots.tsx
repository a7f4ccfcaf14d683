import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';

export function PinDots({ dotCount, digitCount }: { dotCount: number; digitCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('lock.digitCount', { count: digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: SPACING.lg },
  dot: { width: 14, height: 14, borderRadius: RADIUS.full, borderWidth: 2, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
