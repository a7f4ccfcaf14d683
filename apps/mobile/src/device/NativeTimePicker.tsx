import type { LocalTime } from '@catkin/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';

export interface TimePickerProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      accessibilityLabel={label}
      value={moment(value, 'HH:mm').toDate()}
      onValueChange={(_, date) => onChange(moment(date).format('HH:mm'))}
    />
  );
}
