import { getTrailingRange } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useTextContext } from '../../hooks/use-text-context';
import { useToday } from '../../hooks/use-today';
import { formatRangeSelection } from '../../i18n/range-text';
import type { RangeSelection } from '../../services/range-service';
import { Chip } from '../Chip';
import { OptionSheet } from '../overlay/OptionSheet';
import { CustomRangeSheet } from './CustomRangeSheet';

const PRESET_DAY_COUNTS = [30, 90, 365];

interface RangeChipProps {
  selection: RangeSelection;
  onChange: (selection: RangeSelection) => void;
}

/** Shows a date range, and opens the presets and a calendar for a custom one. */
export function RangeChip({ selection, onChange }: RangeChipProps): ReactElement {
  const textContext = useTextContext();
  const { t } = textContext;
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const selectOption = (option: number | 'all' | 'custom'): void => {
    if (option === 'custom') setOpenSheet('custom');
    else onChange(option === 'all' ? { kind: 'all' } : { kind: 'trailing', dayCount: option });
  };

  return (
    <>
      <Chip
        label={formatRangeSelection(textContext, selection)}
        accessibilityHint={t('common.range.title')}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <OptionSheet<number | 'all' | 'custom'>
          title={t('common.range.title')}
          options={[
            ...PRESET_DAY_COUNTS.map((dayCount) => ({
              value: dayCount,
              label: t('common.range.lastDays', { dayCount }),
            })),
            { value: 'all', label: t('common.range.all') },
            { value: 'custom', label: t('common.range.custom') },
          ]}
          value={selection.kind === 'trailing' ? selection.dayCount : selection.kind}
          onSelect={selectOption}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomRangeSheet
          initialRange={selection.kind === 'custom' ? selection : getTrailingRange(today, PRESET_DAY_COUNTS[0])}
          onClose={closeSheet}
          onConfirm={(range) => {
            closeSheet();
            onChange({ kind: 'custom', ...range });
          }}
        />
      )}
    </>
  );
}
