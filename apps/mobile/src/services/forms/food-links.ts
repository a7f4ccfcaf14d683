import { foldText, suggestAllergenIds, type FoodEntry } from '@catkin/core';
import type { AppDependencies } from '../dependencies';
import type { FormContext } from './form-model';
import type { FoodValues } from './form-values';

export interface FoodLinks {
  /** Where the links come from before the user's own choices apply. */
  source: 'stored' | 'previousMeal' | 'name';
  linkedIds: string[];
  /** `linkedIds`, together with the unchecked allergens that the form offers. */
  offeredIds: string[];
}

export async function findLatestMeal({ repository }: AppDependencies, product: string): Promise<FoodEntry | null> {
  return (await repository.findLatestFood(product)) ?? null;
}

/** `latestMeal` is the newest stored entry of `values.product`. An edited meal keeps its stored links. */
export function resolveFoodLinks(
  { product, template, checkedIds, uncheckedIds }: FoodValues,
  { original, catalog, formatter }: FormContext<'foods'>,
  latestMeal: FoodEntry | null,
): FoodLinks {
  const customAllergens = catalog.allergens.filter(({ isCustom }) => isCustom);
  const suggestedIds = suggestAllergenIds(product, formatter.language, customAllergens);
  const previousMeal = template && foldText(template.product) === foldText(product) ? template : latestMeal;
  const defaultIds = (original ?? previousMeal)?.allergenIds ?? suggestedIds;
  const offeredIds = [...new Set([...defaultIds, ...suggestedIds, ...checkedIds, ...uncheckedIds])].filter((id) =>
    catalog.findAllergen(id),
  );
  const newMealSource = previousMeal ? 'previousMeal' : 'name';
  return {
    source: original ? 'stored' : newMealSource,
    linkedIds: offeredIds.filter(
      (id) => checkedIds.includes(id) || (defaultIds.includes(id) && !uncheckedIds.includes(id)),
    ),
    offeredIds,
  };
}

/** Returns the changes to the form's values that record the user's choice for `allergenId`. */
export function setFoodLink(values: FoodValues, allergenId: string, isLinked: boolean): Partial<FoodValues> {
  const checkedIds = values.checkedIds.filter((id) => id !== allergenId);
  const uncheckedIds = values.uncheckedIds.filter((id) => id !== allergenId);
  (isLinked ? checkedIds : uncheckedIds).push(allergenId);
  return { checkedIds, uncheckedIds };
}
