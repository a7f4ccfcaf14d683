import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../ChoiceRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one of a few options. A choice also calls `onClose`. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={option.label}
            detail={option.detail}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
