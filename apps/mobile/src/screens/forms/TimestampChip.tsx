import type { Timestamp } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { Chip } from '../../components/Chip';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { formatShortTimestamp } from './timestamp-text';
import { TimestampSheet } from './TimestampSheet';

interface TimestampChipProps {
  timestamp: Timestamp;
  onChange: (timestamp: Timestamp) => void;
  style: ViewStyle;
}

export function TimestampChip({ timestamp, onChange, style }: TimestampChipProps): ReactElement {
  const textContext = useTextContext();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatShortTimestamp(textContext, timestamp, today);
  return (
    <>
      <Chip
        icon="time-outline"
        label={text}
        aria-label={`${textContext.t('forms.timestamp.title')}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <TimestampSheet
          initialTimestamp={timestamp}
          onClose={() => setIsOpen(false)}
          onConfirm={(confirmedTimestamp) => {
            setIsOpen(false);
            onChange(confirmedTimestamp);
          }}
        />
      )}
    </>
  );
}
