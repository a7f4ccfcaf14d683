import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createThemedStyles } from '../../hooks/use-theme';
import { selectToday } from '../../store/day-store';
import { useToastStore } from '../../store/toast-store';
import { AddSheet } from './AddSheet';
import type { SelectedDay } from './use-selected-day';

/** The add button and, on a past day, the way back to today. Both move up while a toast is shown. */
export function FloatingActions({ date, today }: SelectedDay): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const toastOffset = useToastStore(({ toast, toastHeight }) => (toast ? toastHeight + SPACING.lg : 0));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-toastOffset, { duration: DURATION_MS.fast }) }],
  }));

  return (
    <Animated.View style={[styles.bar, offsetStyle]}>
      {date < today && (
        <Button
          variant="secondary"
          icon="today-outline"
          label={t('common.today')}
          aria-label={t('day.backToToday')}
          onPress={selectToday}
          style={styles.todayButton}
        />
      )}
      <Touchable aria-label={t('day.add.button')} onPress={() => setIsSheetOpen(true)} style={styles.addButton}>
        <Icon name="add" size={28} color="onPrimary" />
      </Touchable>
      {isSheetOpen && <AddSheet date={date} today={today} onClose={() => setIsSheetOpen(false)} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const floating = {
    borderRadius: RADIUS.full,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 12, spreadDistance: -4, color: colors.scrim }],
  };
  return {
    bar: {
      position: 'absolute',
      left: SPACING.gutter,
      right: SPACING.gutter,
      bottom: SPACING.lg,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACING.md,
      pointerEvents: 'box-none',
    },
    todayButton: { ...floating, flexShrink: 1, borderWidth: 1, borderColor: colors.primaryOutline },
    addButton: {
      ...floating,
      width: SIZE.addButton,
      height: SIZE.addButton,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
    },
  };
});
