import type { TimelineItem } from '@catkin/core';
import { router, type Href } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { useDependencies } from '../../hooks/use-dependencies';
import type { AppDependencies } from '../../services/dependencies';
import { useQuickLog } from './use-quick-log';

/** A write can finish between the two taps of a double tap, so waiting for it is not enough. */
const DOUBLE_TAP_MS = 700;

interface LogAgainChipProps {
  name: string;
  icon: IconName;
  isHighlighted?: boolean;
  /** Today's chip saves `createItem`. A past day's opens `formHref`, because the time is unknown. */
  isToday: boolean;
  createItem: (dependencies: AppDependencies) => TimelineItem;
  formHref: Href;
}

export function LogAgainChip({
  name,
  icon,
  isHighlighted,
  isToday,
  createItem,
  formHref,
}: LogAgainChipProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const quickLog = useQuickLog();
  const lastTapMsRef = useRef(-Infinity);

  const handlePress = (): void => {
    const nowMs = dependencies.clock.getNowMs();
    if (Math.abs(nowMs - lastTapMsRef.current) < DOUBLE_TAP_MS) return;
    lastTapMsRef.current = nowMs;
    if (isToday) void quickLog(createItem(dependencies), name);
    else router.navigate(formHref);
  };

  return (
    <Chip
      label={name}
      aria-label={t('day.logAgain.chip', { name })}
      icon={icon}
      isSelected={isHighlighted}
      numberOfLines={1}
      onPress={handlePress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 240 } });
