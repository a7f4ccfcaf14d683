import { countDays, getLocalDate, getLocalTime, getTrailingRange, type DateRange } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { CustomRangeSheet } from '../../../components/calendar/CustomRangeSheet';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useTextContext } from '../../../hooks/use-text-context';
import { MAX_REPEAT_DAY_COUNT } from '../../../services/forms/exposure-form';
import { setWallClock } from '../../../services/forms/form-timestamp';
import { FormField } from '../FormField';
import type { FormState } from '../use-record-form';

const DEFAULT_DAY_COUNT = 7;

export function RepeatField({ form }: { form: FormState<'exposures'> }): ReactElement {
  const { t, formatter } = useTextContext();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const { timestamp, dayCount } = form.values;
  const range = getTrailingRange(getLocalDate(timestamp), dayCount);
  const isRepeated = dayCount > 1;

  const confirmRange = (chosenRange: DateRange): void => {
    setIsChoosingRange(false);
    form.updateValues({
      timestamp: setWallClock(timestamp, chosenRange.endDate, getLocalTime(timestamp)),
      dayCount: countDays(chosenRange),
    });
  };

  return (
    <FormField name="repeat">
      <ListCard>
        <SwitchRow
          title={t('forms.exposure.repeat')}
          detail={t('forms.exposure.repeatHint', { limit: MAX_REPEAT_DAY_COUNT })}
          isOn={isRepeated}
          onToggle={(isOn) => form.updateValues({ dayCount: isOn ? DEFAULT_DAY_COUNT : 1 })}
        />
        {isRepeated && (
          <ListRow
            icon="calendar-outline"
            title={formatter.formatDateRange(range)}
            detail={t('forms.exposure.dayCount', { dayCount })}
            onPress={() => setIsChoosingRange(true)}
          />
        )}
      </ListCard>
      <FieldError message={form.getError('repeat')} />
      {isChoosingRange && (
        <CustomRangeSheet initialRange={range} onConfirm={confirmRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </FormField>
  );
}
