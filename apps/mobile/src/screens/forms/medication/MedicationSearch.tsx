import { searchMedications } from '@catkin/core';
import type { ReactElement } from 'react';
import { RECORD_ICONS } from '../../../components/icon-names';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { useTextContext } from '../../../hooks/use-text-context';
import { getRecordDetail } from '../../../i18n/record-text';
import { findMedicationsByName } from '../../../services/forms/medication-names';
import { useRecentRecords } from '../use-recent-records';
import type { FormState } from '../use-record-form';
import { formatMedicationMatch } from './medication-text';

const MAX_RESULT_COUNT = 6;

export function MedicationSearch({ form }: { form: FormState<'intakes'> }): ReactElement {
  const textContext = useTextContext();
  const { t, catalog, formatter } = textContext;
  const recentIntakes = useRecentRecords('intakes');
  const recentIds = recentIntakes.map(({ medicationId }) => medicationId);
  const query = form.values.name.trim();

  const selectMedication = (medicationId: string): void => {
    const latestDose = recentIntakes.find((intake) => intake.medicationId === medicationId)?.dose ?? '';
    form.updateValues({ selection: { medicationId }, dose: form.values.dose || latestDose, latestDose });
  };

  return (
    <Section title={t('forms.medication.heading')}>
      <SearchField
        label={t('forms.medication.search')}
        value={form.values.name}
        error={form.getError('medication')}
        onChangeText={(name) => form.updateValues({ name })}
      />
      {query === '' && recentIntakes.length > 0 && (
        <ListCard>
          {recentIntakes.slice(0, MAX_RESULT_COUNT).map((intake) => (
            <ListRow
              key={intake.id}
              icon="refresh-outline"
              title={catalog.getMedicationName(intake.medicationId)}
              detail={getRecordDetail(textContext, { type: 'intakes', record: intake })}
              trailing={null}
              onPress={() => selectMedication(intake.medicationId)}
            />
          ))}
        </ListCard>
      )}
      {query !== '' && (
        <ListCard>
          {searchMedications(catalog.medications, query, formatter.language, recentIds)
            .slice(0, MAX_RESULT_COUNT)
            .map((match) => (
              <ListRow
                key={match.medication.id}
                {...formatMedicationMatch(textContext, match)}
                icon={RECORD_ICONS.intakes}
                trailing={null}
                onPress={() => selectMedication(match.medication.id)}
              />
            ))}
          {findMedicationsByName(catalog.medications, query).length === 0 && (
            <ListRow
              icon="add"
              title={t('forms.medication.create')}
              detail={query}
              trailing={null}
              onPress={() => form.updateValues({ selection: 'custom' })}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
