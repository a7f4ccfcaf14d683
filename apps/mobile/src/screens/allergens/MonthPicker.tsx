import { MONTHS } from '@catkin/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMonth } from '../../components/allergen/months';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { useTextContext } from '../../hooks/use-text-context';
import { toggleItem } from './toggle-item';

export function MonthPicker({
  months,
  onChange,
}: {
  months: number[];
  onChange: (months: number[]) => void;
}): ReactElement {
  const { t, formatter } = useTextContext();
  return (
    <ChipGroup role="group" aria-label={t('allergens.season.title')}>
      {MONTHS.map((month) => (
        <Chip
          key={month}
          role="checkbox"
          label={formatMonth(formatter, month, 'monthShort')}
          aria-label={formatMonth(formatter, month, 'month')}
          isSelected={months.includes(month)}
          onPress={() => onChange(toggleItem(months, month).sort((first, second) => first - second))}
          style={styles.month}
        />
      ))}
    </ChipGroup>
  );
}

// Three equal columns. With four, French names and large text would wrap into uneven rows.
const styles = StyleSheet.create({ month: { flexGrow: 1, minWidth: '30%' } });
