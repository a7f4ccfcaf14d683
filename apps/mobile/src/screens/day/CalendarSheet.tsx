import { getMonthRange } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from '../../components/calendar/Calendar';
import { Sheet } from '../../components/overlay/Sheet';
import { ReadError } from '../../components/ReadError';
import { selectDate } from '../../store/day-store';
import { HeatMapDay } from './HeatMapDay';
import { HeatMapLegend } from './HeatMapLegend';
import { useDaySummaries } from './use-day-summaries';
import type { SelectedDay } from './use-selected-day';

interface CalendarSheetProps extends SelectedDay {
  onClose: () => void;
}

export function CalendarSheet({ date: selectedDate, today, onClose }: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthRange(selectedDate).startDate);
  const summaries = useDaySummaries(getMonthRange(monthStart));

  return (
    <Sheet title={t('day.calendar.title')} onClose={onClose}>
      {summaries.isError ? (
        <ReadError onRetry={summaries.refetch} />
      ) : (
        <>
          <Calendar
            monthStart={monthStart}
            onChangeMonth={setMonthStart}
            renderDay={(date) => (
              <HeatMapDay
                date={date}
                today={today}
                summary={summaries.data?.[date]}
                isSelected={date === selectedDate}
                onPress={() => {
                  onClose();
                  selectDate(date, today);
                }}
              />
            )}
          />
          <HeatMapLegend />
        </>
      )}
    </Sheet>
  );
}
