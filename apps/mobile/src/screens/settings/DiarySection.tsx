import type { SymptomField } from '@catkin/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useTextContext } from '../../hooks/use-text-context';
import { updateSettings } from '../../services/settings-service';
import { LANGUAGE_OPTIONS } from './language-options';
import { OptionRow } from './OptionRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

function formatFieldCounts(t: TFunction, fields: SymptomField[]): string {
  if (fields.length === 0) return t('settings.symptoms.none');
  const archivedCount = fields.filter(({ archived }) => archived).length;
  const activeText = t('settings.symptoms.active', { count: fields.length - archivedCount });
  if (archivedCount === 0) return activeText;
  return `${activeText}, ${t('settings.symptoms.archived', { count: archivedCount })}`;
}

export function DiarySection(): ReactElement {
  const { t, formatter } = useTextContext();
  const { settings, symptomFields } = useReferenceData();
  const runWrite = useDiaryWrite();
  return (
    <Section title={t('settings.sections.diary')}>
      <ListCard>
        <ListRow
          icon="options-outline"
          title={t('settings.symptoms.title')}
          detail={formatFieldCounts(t, symptomFields)}
          onPress={() => router.navigate('/fields')}
        />
        <OptionRow
          icon="language-outline"
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={formatter.language}
          onSelect={(language) => runWrite((dependencies) => updateSettings(dependencies, { language }))}
        />
        <OptionRow
          icon="contrast-outline"
          title={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={settings.appearance}
          onSelect={(appearance) => runWrite((dependencies) => updateSettings(dependencies, { appearance }))}
        />
      </ListCard>
    </Section>
  );
}
