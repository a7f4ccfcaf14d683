import { TIMED_RECORD_TYPES, type TimedRecordType } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { RECORD_ICONS } from '../../components/icon-names';

interface TypeFilterProps {
  /** Absent for all types. */
  value?: TimedRecordType;
  onChange: (type?: TimedRecordType) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup isScrollable role="radiogroup" aria-label={t('search.filter')}>
      <Chip role="radio" label={t('search.allTypes')} isSelected={!value} onPress={() => onChange(undefined)} />
      {TIMED_RECORD_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          icon={RECORD_ICONS[type]}
          label={t(`common.recordTypes.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
