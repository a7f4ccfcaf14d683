import { getRating } from '@catkin/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { SPACING } from '../../../constants/layout';
import { listRatableFields, setRating } from '../../../services/forms/symptom-form';
import { FormField } from '../FormField';
import { NoteField } from '../NoteField';
import type { FormState } from '../use-record-form';
import { RatingRow } from './RatingRow';

export function SymptomInputs({ form }: { form: FormState<'entries'> }): ReactElement {
  const { t } = useTranslation();
  const { ratings } = form.values;
  const error = form.getError('ratings');
  return (
    <>
      <FormField name="ratings">
        <AppText role="heading" variant="title">
          {t('forms.symptoms.heading')}
        </AppText>
        {/* The error replaces the hint, so that the sliders stay in position when the first rating clears it. */}
        <View style={styles.hint}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="detail" color="onSurfaceVariant">
              {t('forms.symptoms.hint')}
            </AppText>
          )}
        </View>
        <ListCard>
          {listRatableFields(form.context).map((field) => (
            <RatingRow
              key={field.id}
              field={field}
              rating={getRating(form.values, field.id)}
              onChange={(rating) => form.updateValues({ ratings: setRating(ratings, field.id, rating) })}
            />
          ))}
        </ListCard>
      </FormField>
      <Button
        variant="text"
        icon="options-outline"
        label={t('forms.symptoms.editFields')}
        onPress={() => router.push('/fields')}
        style={styles.editButton}
      />
      <NoteField form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  editButton: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
