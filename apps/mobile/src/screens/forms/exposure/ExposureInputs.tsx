import { INTENSITIES } from '@catkin/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AllergenProfile } from '../../../components/allergen/AllergenProfile';
import { CATEGORY_ICONS } from '../../../components/icon-names';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useTextContext } from '../../../hooks/use-text-context';
import { getProfileHref } from '../../allergens/profile-href';
import { AllergenSearch } from '../AllergenSearch';
import { FormField } from '../FormField';
import { NoteField } from '../NoteField';
import { SelectedItem } from '../SelectedItem';
import { useRecentRecords } from '../use-recent-records';
import type { FormState } from '../use-record-form';
import { RepeatField } from './RepeatField';

const COMMON_ALLERGEN_IDS = ['grass', 'birch', 'house-dust-mite', 'cat', 'dog'];

export function ExposureInputs({ form }: { form: FormState<'exposures'> }): ReactElement {
  const { t, catalog } = useTextContext();
  const recentIds = useRecentRecords('exposures').map(({ allergenId }) => allergenId);
  const { values, updateValues } = form;
  const allergen = values.allergenId ? catalog.findAllergen(values.allergenId) : undefined;

  if (!allergen) {
    return (
      <FormField name="allergen">
        <AllergenSearch
          title={t('forms.exposure.heading')}
          recentIds={recentIds}
          commonIds={COMMON_ALLERGEN_IDS}
          error={form.getError('allergen')}
          onSelect={(allergenId) => updateValues({ allergenId })}
        />
      </FormField>
    );
  }

  return (
    <>
      <SelectedItem
        icon={CATEGORY_ICONS[allergen.category]}
        title={catalog.getAllergenName(allergen.id)}
        detail={t(`common.categories.${allergen.category}`)}
        onPress={() => updateValues({ allergenId: undefined })}
      />
      <Section title={t('forms.exposure.intensity')}>
        <SegmentedControl
          label={t('forms.exposure.intensity')}
          options={INTENSITIES.map((value) => ({ value, label: t(`common.intensities.${value}`) }))}
          value={values.intensity}
          onChange={(intensity) => updateValues({ intensity })}
        />
      </Section>
      <AllergenProfile isCompact allergen={allergen} onSelectAllergen={({ id }) => router.push(getProfileHref(id))} />
      {!form.context.original && <RepeatField form={form} />}
      <NoteField form={form} />
    </>
  );
}
