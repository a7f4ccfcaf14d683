import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dots } from '../../components/Dots';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { useBackPress } from '../../hooks/use-back-press';
import { createThemedStyles } from '../../hooks/use-theme';
import { useIsShortWindow } from '../lock/use-is-short-window';

export interface StepProps {
  stepIndex: number;
  stepCount: number;
  onNext: () => void;
  onBack?: () => void;
}

interface StepLayoutProps extends StepProps {
  /** An SVG that scales to its container. */
  illustration: ReactNode;
  title: string;
  message: string;
  nextLabel: string;
  isNextDisabled?: boolean;
  onSkip?: () => void;
  /** Pinned above the main button, so that it needs no scrolling on a small phone. */
  secondaryAction?: ReactNode;
  children?: ReactNode;
}

export function StepLayout({ stepIndex, stepCount, onNext, onBack, onSkip, ...props }: StepLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  useBackPress(onBack);

  const header = (
    <View style={[styles.header, isShortWindow && styles.compactHeader]}>
      {onBack && <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={() => onBack()} />}
      {onSkip && <Button variant="text" label={t('onboarding.skip')} onPress={() => onSkip()} />}
    </View>
  );
  const footer = (
    <>
      <Dots
        label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
        dotCount={stepCount}
        getDotStyle={(index) => [styles.dot, index === stepIndex && styles.currentDot]}
        style={styles.dots}
      />
      {props.secondaryAction}
      <Button label={props.nextLabel} disabled={props.isNextDisabled} onPress={() => onNext()} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.panel}>
        <View style={[StyleSheet.absoluteFill, styles.illustration]}>{props.illustration}</View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered style={isShortWindow && styles.compactTitle}>
          {props.title}
        </AppText>
        <AppText variant={isShortWindow ? 'body' : 'large'} color="onSurfaceVariant" isCentered>
          {props.message}
        </AppText>
      </View>
      {props.children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.addButton,
    paddingHorizontal: SPACING.gutter,
  },
  compactHeader: { minHeight: SPACING.md, paddingVertical: SPACING.xs },
  // The panel takes the height that the step's content leaves.
  panel: {
    flexGrow: 1,
    minHeight: 88,
    maxHeight: 340,
    borderRadius: RADIUS.illustration,
    backgroundColor: colors.primaryContainer,
  },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  text: { gap: SPACING.sm },
  compactTitle: { fontSize: 22, lineHeight: 28 },
  dots: { gap: 6, marginBottom: SPACING.sm },
  dot: { width: 8, height: 8, backgroundColor: colors.primaryOutline },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
