import { foldText, type FoodEntry } from '@catkin/core';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTextContext } from '../../../hooks/use-text-context';
import { getRecordDetail } from '../../../i18n/record-text';
import { foodForm } from '../../../services/forms/food-form';
import type { FormState } from '../use-record-form';

const MAX_MEAL_COUNT = 5;

interface RecentMealsProps {
  form: FormState<'foods'>;
  recentMeals: FoodEntry[];
}

/** Lists the recent meals whose names contain the typed text. A press fills in the whole form. */
export function RecentMeals({ form, recentMeals }: RecentMealsProps): ReactElement | null {
  const textContext = useTextContext();
  const query = foldText(form.values.product);
  const meals = recentMeals
    .filter(({ id, product }) => id !== form.values.template?.id && foldText(product).includes(query))
    .slice(0, MAX_MEAL_COUNT);

  const selectMeal = (meal: FoodEntry): void => {
    Keyboard.dismiss();
    form.updateValues(foodForm.createValues(meal, form.context));
  };

  if (meals.length === 0) return null;
  return (
    <Section title={textContext.t('forms.recent')}>
      <ListCard>
        {meals.map((meal) => (
          <ListRow
            key={meal.id}
            icon="refresh-outline"
            title={meal.product}
            detail={getRecordDetail(textContext, { type: 'foods', record: meal })}
            trailing={null}
            onPress={() => selectMeal(meal)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
