import { getLocalDate, getLocalTime, getMonthRange, HOUR_MS, type Timestamp } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Calendar } from '../../components/calendar/Calendar';
import { CalendarDay } from '../../components/calendar/CalendarDay';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/overlay/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDependencies } from '../../hooks/use-dependencies';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { formatMinuteTimestamp, setWallClock, validateTimestamp } from '../../services/forms/form-timestamp';
import { formatShortDate } from './timestamp-text';

const SHORTCUT_HOURS_AGO = [0, 1, 3];

interface TimestampSheetProps {
  initialTimestamp: Timestamp;
  onConfirm: (timestamp: Timestamp) => void;
  onClose: () => void;
}

/** Shows the calendar or the time picker, because both together are taller than a small phone. */
export function TimestampSheet({ initialTimestamp, onConfirm, onClose }: TimestampSheetProps): ReactElement {
  const textContext = useTextContext();
  const { t, formatter } = textContext;
  const { clock, TimePicker } = useDependencies();
  const today = useToday();
  const [date, setDate] = useState(getLocalDate(initialTimestamp));
  const [time, setTime] = useState(getLocalTime(initialTimestamp));
  const [editedPart, setEditedPart] = useState<'date' | 'time'>('time');
  const [monthStart, setMonthStart] = useState(getMonthRange(date).startDate);
  const timestamp = setWallClock(initialTimestamp, date, time);
  const isFuture = validateTimestamp(timestamp, clock.getNowMs(), initialTimestamp) !== undefined;

  return (
    <Sheet
      hasWheel
      title={t('forms.timestamp.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError message={isFuture ? t('forms.errors.future') : undefined} />
          <Button label={t('common.actions.done')} disabled={isFuture} onPress={() => onConfirm(timestamp)} />
        </>
      }
    >
      <SegmentedControl
        label={t('forms.timestamp.title')}
        value={editedPart}
        onChange={setEditedPart}
        options={[
          { value: 'date', label: `${t('forms.timestamp.date')}\n${formatShortDate(textContext, date, today)}` },
          { value: 'time', label: `${t('forms.timestamp.time')}\n${formatter.formatTime(time)}` },
        ]}
      />
      {editedPart === 'date' ? (
        <Calendar
          monthStart={monthStart}
          onChangeMonth={setMonthStart}
          renderDay={(day) => (
            <CalendarDay
              date={day}
              today={today}
              isSelected={day === date}
              onSelect={() => {
                setDate(day);
                setEditedPart('time');
              }}
            />
          )}
        />
      ) : (
        <>
          <TimePicker label={t('forms.timestamp.time')} value={time} onChange={setTime} />
          {date === today && (
            <ChipGroup>
              {SHORTCUT_HOURS_AGO.map((hours) => (
                <Chip
                  key={hours}
                  label={hours === 0 ? t('forms.timestamp.now') : t('forms.timestamp.hoursAgo', { hours })}
                  onPress={() => onConfirm(formatMinuteTimestamp(clock.getNowMs() - hours * HOUR_MS))}
                />
              ))}
            </ChipGroup>
          )}
        </>
      )}
    </Sheet>
  );
}
