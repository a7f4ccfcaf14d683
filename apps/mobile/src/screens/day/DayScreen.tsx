import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ReadError } from '../../components/ReadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../constants/layout';
import { BackupReminder } from '../backup/BackupReminder';
import { DraftReminder } from '../forms/DraftReminder';
import { DayHeader } from './DayHeader';
import { DayTimeline } from './DayTimeline';
import { FloatingActions } from './FloatingActions';
import { LogAgainChips } from './LogAgainChips';
import { TimelineHeading } from './TimelineHeading';
import { useDayData } from './use-day-data';
import { useSelectedDay } from './use-selected-day';
import { WeekStrip } from './WeekStrip';

export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const day = useSelectedDay();
  const { items, week, summaries, suggestions, isPending, isError, retry } = useDayData(day);
  const isToday = day.date === day.today;

  // The reminders follow the chips, so that one that appears after a tap does not move them.
  const header = (
    <View style={styles.header}>
      <WeekStrip {...day} week={week} summaries={summaries} />
      {!isError && <LogAgainChips suggestions={suggestions} isToday={isToday} />}
      {!isError && <DraftReminder />}
      {isToday && !isError && <BackupReminder />}
      <TimelineHeading itemCount={items.length} />
    </View>
  );

  const renderPlaceholder = (): ReactElement => {
    if (isError) return <ReadError onRetry={retry} />;
    if (isPending) return <Skeleton />;
    const message = t(isToday ? 'day.empty.today' : 'day.empty.past');
    return <EmptyState icon="book-outline" title={t('day.empty.title')} message={message} />;
  };

  return (
    <Screen isInTabs isScrollable={false} header={<DayHeader {...day} />}>
      <DayTimeline {...day} items={items} header={header} placeholder={renderPlaceholder()} />
      {!isError && <FloatingActions {...day} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
