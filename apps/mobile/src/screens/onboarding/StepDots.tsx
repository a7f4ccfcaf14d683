import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/use-theme';

export function StepDots({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      style={styles.dots}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primaryOutline },
  current: { width: 24, backgroundColor: colors.primary },
}));
