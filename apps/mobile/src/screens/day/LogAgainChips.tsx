import type { ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import { getItemIcon } from '../../components/timeline/item-icon';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useTextContext } from '../../hooks/use-text-context';
import { getRecordTitle } from '../../i18n/record-text';
import {
  createCopy,
  createNoSymptomsEntry,
  getSuggestionKey,
  type RepeatableItem,
} from '../../services/log-again-service';
import { getFormHref } from '../forms/form-href';
import { LogAgainChip } from './LogAgainChip';

interface LogAgainChipsProps {
  suggestions: RepeatableItem[];
  isToday: boolean;
}

export function LogAgainChips({ suggestions, isToday }: LogAgainChipsProps): ReactElement | null {
  const textContext = useTextContext();
  const { t, catalog } = textContext;
  const activeFields = useReferenceData().symptomFields.filter(({ archived }) => !archived);
  if (activeFields.length === 0 && suggestions.length === 0) return null;

  return (
    <Section title={t('day.logAgain.title')}>
      <ChipGroup isScrollable>
        {activeFields.length > 0 && (
          <LogAgainChip
            isHighlighted
            name={t('day.logAgain.noSymptoms')}
            icon="happy-outline"
            isToday={isToday}
            createItem={(dependencies) => createNoSymptomsEntry(dependencies, activeFields)}
            formHref={getFormHref('entries', { noSymptoms: '1' })}
          />
        )}
        {suggestions.map((item) => (
          <LogAgainChip
            key={getSuggestionKey(item)}
            name={getRecordTitle(textContext, item)}
            icon={getItemIcon(catalog, item)}
            isToday={isToday}
            createItem={(dependencies) => createCopy(dependencies, item)}
            formHref={getFormHref(item.type, { copyId: item.record.id })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
