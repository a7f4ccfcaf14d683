import { getMonthRange, type DateRange, type LocalDate } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { Calendar } from './Calendar';
import { CalendarDay } from './CalendarDay';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onConfirm: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({ initialRange, onConfirm, onClose }: CustomRangeSheetProps): ReactElement {
  const { t, formatter } = useTextContext();
  const today = useToday();
  const [{ startDate, endDate }, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DateRange>('startDate');
  const [monthStart, setMonthStart] = useState(getMonthRange(startDate).startDate);

  const editBound = (bound: keyof DateRange): void => {
    setEditedBound(bound);
    setMonthStart(getMonthRange(bound === 'startDate' ? startDate : endDate).startDate);
  };
  const selectDate = (date: LocalDate): void => {
    if (editedBound === 'endDate') return setRange({ startDate: date < startDate ? date : startDate, endDate: date });
    setRange({ startDate: date, endDate: date > endDate ? date : endDate });
    setEditedBound('endDate');
  };

  return (
    <Sheet
      title={t('common.range.custom')}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={() => onConfirm({ startDate, endDate })} />}
    >
      <SegmentedControl
        label={t('common.range.title')}
        value={editedBound}
        onChange={editBound}
        options={[
          {
            value: 'startDate',
            label: `${t('common.range.start')}\n${formatter.formatDate(startDate, 'dayMonthYear')}`,
          },
          { value: 'endDate', label: `${t('common.range.end')}\n${formatter.formatDate(endDate, 'dayMonthYear')}` },
        ]}
      />
      <Calendar
        monthStart={monthStart}
        onChangeMonth={setMonthStart}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            today={today}
            isSelected={date === startDate || date === endDate}
            isInRange={date > startDate && date < endDate}
            onSelect={selectDate}
          />
        )}
      />
    </Sheet>
  );
}
