import { foldText, type FoodEntry } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { useDiaryQuery } from '../../../hooks/use-diary-query';
import { useTextContext } from '../../../hooks/use-text-context';
import { findLatestMeal, resolveFoodLinks, setFoodLink } from '../../../services/forms/food-links';
import type { FormState } from '../use-record-form';
import { AddAllergenOverlay } from './AddAllergenOverlay';

interface FoodAllergensCardProps {
  form: FormState<'foods'>;
  recentMeals: FoodEntry[];
}

export function FoodAllergensCard({ form, recentMeals }: FoodAllergensCardProps): ReactElement {
  const { t, catalog } = useTextContext();
  const [isAdding, setIsAdding] = useState(false);
  const { values, context } = form;
  const { data: latestMeal = null } = useDiaryQuery(
    ['latestMeal', foldText(values.product)],
    (dependencies) => findLatestMeal(dependencies, values.product),
    { gcTime: 0 },
  );
  const { source, linkedIds, offeredIds } = resolveFoodLinks(values, context, latestMeal);
  const setLink = (allergenId: string, isLinked: boolean): void =>
    form.updateValues(setFoodLink(values, allergenId, isLinked));

  return (
    <Card variant="tinted">
      <AppText role="heading" variant="rowTitle">
        {t('forms.food.allergens')}
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {t(`forms.food.linkSources.${offeredIds.length === 0 ? 'none' : source}`)}
      </AppText>
      <ChipGroup>
        {offeredIds.map((id) => {
          const isLinked = linkedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={isLinked ? 'checkmark-circle' : 'ellipse-outline'}
              label={catalog.getAllergenName(id)}
              isSelected={isLinked}
              onPress={() => setLink(id, !isLinked)}
            />
          );
        })}
        <Chip icon="add" label={t('forms.food.addAllergen')} onPress={() => setIsAdding(true)} />
      </ChipGroup>
      {isAdding && (
        <AddAllergenOverlay
          recentIds={recentMeals.flatMap(({ allergenIds }) => allergenIds)}
          onClose={() => setIsAdding(false)}
          onSelect={(allergenId) => {
            setIsAdding(false);
            setLink(allergenId, true);
          }}
        />
      )}
    </Card>
  );
}
