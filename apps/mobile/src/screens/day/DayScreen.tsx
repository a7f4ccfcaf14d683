import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { QueryResult } from '../../components/QueryResult';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/layout';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { loadTimeline } from '../../services/day-service';
import { loadSuggestions } from '../../services/log-again-service';
import { DayHeader } from './DayHeader';
import { DayTimeline } from './DayTimeline';
import { FloatingActions } from './FloatingActions';
import { LogAgainChips } from './LogAgainChips';
import { TimelineHeading } from './TimelineHeading';
import { useSelectedDay } from './use-selected-day';
import { WeekStrip } from './WeekStrip';

/** A local read takes a few frames; a skeleton in between two days would flash. */
const QUERY_OPTIONS = { placeholderData: keepPreviousData };

export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const day = useSelectedDay();
  const { date, today } = day;
  const isToday = date === today;
  const timeline = useDiaryQuery(['timeline', date], (dependencies) => loadTimeline(dependencies, date), QUERY_OPTIONS);
  const suggestions = useDiaryQuery(
    ['logAgainSuggestions', today],
    (dependencies) => loadSuggestions(dependencies, today),
    QUERY_OPTIONS,
  );
  const items = timeline.isSuccess ? timeline.data : [];

  const header = (
    <View style={styles.header}>
      <WeekStrip {...day} />
      {!timeline.isError && <LogAgainChips suggestions={suggestions.data ?? []} isToday={isToday} />}
      <TimelineHeading itemCount={items.length} />
    </View>
  );
  const placeholder = (
    <QueryResult query={timeline}>
      {() => (
        <EmptyState
          icon="book-outline"
          title={t('day.empty.title')}
          message={t(isToday ? 'day.empty.today' : 'day.empty.past')}
        />
      )}
    </QueryResult>
  );

  return (
    <Screen isInTabs isScrollable={false} header={<DayHeader {...day} />}>
      <DayTimeline date={date} items={items} header={header} placeholder={placeholder} />
      {!timeline.isError && <FloatingActions {...day} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
