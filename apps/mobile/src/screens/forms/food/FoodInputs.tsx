import { FOOD_CONTEXTS, FOOD_UNITS } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { PickerField } from '../../../components/select/PickerField';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../constants/layout';
import { FormField } from '../FormField';
import { useRecentRecords } from '../use-recent-records';
import type { FormState } from '../use-record-form';
import { FoodAllergensCard } from './FoodAllergensCard';
import { RecentMeals } from './RecentMeals';

export function FoodInputs({ form }: { form: FormState<'foods'> }): ReactElement {
  const { t } = useTranslation();
  const recentMeals = useRecentRecords('foods');
  const { values, updateValues } = form;
  return (
    <>
      <FormField name="product">
        <TextField
          label={t('forms.food.product')}
          placeholder={t('forms.food.productPlaceholder')}
          enterKeyHint="done"
          value={values.product}
          error={form.getError('product')}
          onChangeText={(product) => updateValues({ product })}
        />
      </FormField>
      <FormField name="amount">
        <View style={styles.columns}>
          <View style={styles.column}>
            <TextField
              selectTextOnFocus
              isErrorTextHidden
              label={t('forms.food.amount')}
              inputMode="decimal"
              value={values.amountText}
              error={form.getError('amount')}
              onChangeText={(amountText) => updateValues({ amountText })}
            />
          </View>
          <View style={styles.column}>
            <PickerField
              label={t('forms.food.unit')}
              options={FOOD_UNITS}
              value={values.unit}
              formatOption={(unit) => t(`common.units.${unit}`)}
              onChange={(unit) => updateValues({ unit })}
            />
          </View>
        </View>
        <FieldError message={form.getError('amount')} />
      </FormField>
      <PickerField
        label={t('forms.food.context')}
        options={FOOD_CONTEXTS}
        value={values.context}
        formatOption={(context) => t(`common.contexts.${context}`)}
        onChange={(context) => updateValues({ context })}
      />
      {values.product.trim() !== '' && <FoodAllergensCard form={form} recentMeals={recentMeals} />}
      {!form.context.original && <RecentMeals form={form} recentMeals={recentMeals} />}
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: SPACING.md }, column: { flex: 1 } });
