import type { LocalTime } from '@catkin/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTextContext } from '../../hooks/use-text-context';
import { useTheme } from '../../hooks/use-theme';
import type { TimePickerProps } from '../../services/dependencies';
import { SelectButton } from './SelectButton';

/** The library needs a date. Today could be the day of a clock change, on which an hour cannot be chosen. */
const REFERENCE_DATE = '2001-01-10';

function convertToDate(time: LocalTime): Date {
  return moment(`${REFERENCE_DATE}T${time}`).toDate();
}

function convertToTime(date: Date): LocalTime {
  return moment(date).format('HH:mm');
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <TimeWheel {...props} /> : <TimeDialogField {...props} />;
}

function TimeWheel({ label, value, onChange }: TimePickerProps): ReactElement {
  const { language, uses24HourClock } = useTextContext().formatter;
  const { scheme } = useTheme();
  // iOS has no `is24Hour`; the locale selects the hour cycle.
  const englishLocale = uses24HourClock ? 'en-GB' : 'en-US';
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={label}
      locale={language === 'en' ? englishLocale : language}
      themeVariant={scheme}
      value={convertToDate(value)}
      onValueChange={(_, date) => onChange(convertToTime(date))}
      style={styles.wheel}
    />
  );
}

function TimeDialogField({ label, value, onChange }: TimePickerProps): ReactElement {
  const { t, formatter } = useTextContext();

  // The dialog is a native window, which would otherwise stay above the lock screen.
  useEffect(() => () => void DateTimePickerAndroid.dismiss('time'), []);

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: formatter.uses24HourClock,
      positiveButton: { label: t('common.actions.done') },
      negativeButton: { label: t('common.actions.cancel') },
      value: convertToDate(value),
      onValueChange: (_, date) => onChange(convertToTime(date)),
    });

  return <SelectButton label={label} valueText={formatter.formatTime(value)} onPress={openDialog} />;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
