import {
  formatTimestamp,
  groupUnlinkedMeals,
  suggestsAllergen,
  type Allergen,
  type FoodEntry,
  type Language,
  type UserAllergen,
} from '@catkin/core';
import type { Change } from '../db/repository';
import type { AppDependencies } from './dependencies';
import { planActiveFields } from './field-service';
import { yieldToUi } from './yield-to-ui';

/** One to three frames of matching without a JIT. */
const PRODUCTS_PER_BATCH = 100;

export type CustomAllergenValues = Pick<
  Allergen,
  'id' | 'customName' | 'category' | 'onsetH' | 'peakH' | 'durationH' | 'seasonMonths'
>;

export interface AllergenUsage {
  exposureCount: number;
  foodCount: number;
}

interface MealSearchOptions {
  language: Language;
  signal: AbortSignal;
  /** Receives the completed share, from 0 to 1, between two batches. */
  onProgress: (fraction: number) => void;
}

function planAllergenIds(food: FoodEntry, allergenIds: string[]): Change {
  return { action: 'put', type: 'foods', record: { ...food, allergenIds } };
}

function planUnlink(food: FoodEntry, allergenId: string): Change {
  return planAllergenIds(
    food,
    food.allergenIds.filter((id) => id !== allergenId),
  );
}

/** Adds `allergenId` to the user's allergens and gives each of `fieldNames` an active field, in one transaction. */
export async function addUserAllergen(
  dependencies: AppDependencies,
  allergenId: string,
  fieldNames: string[],
): Promise<void> {
  const record = { allergenId, addedAt: formatTimestamp(dependencies.clock.getNowMs()) };
  const fieldChanges = await planActiveFields(dependencies, fieldNames);
  await dependencies.repository.applyChanges([{ action: 'put', type: 'userAllergens', record }, ...fieldChanges]);
}

export function removeUserAllergen({ repository }: AppDependencies, allergenId: string): Promise<void> {
  return repository.delete('userAllergens', allergenId);
}

export function restoreUserAllergen({ repository }: AppDependencies, userAllergen: UserAllergen): Promise<void> {
  return repository.put('userAllergens', userAllergen);
}

/**
 * Returns the past meals whose names suggest `allergen`, grouped by product, without blocking the UI.
 * Once `signal` is aborted, it resolves early with a partial result.
 */
export async function findUnlinkedMeals(
  { repository }: AppDependencies,
  allergen: Allergen,
  { language, signal, onProgress }: MealSearchOptions,
): Promise<FoodEntry[][]> {
  if (!allergen.isCustom && allergen.category !== 'food') return [];
  const groups = groupUnlinkedMeals(await repository.list('foods'), allergen.id);
  const matchingGroups: FoodEntry[][] = [];
  for (const [index, group] of groups.entries()) {
    if (index > 0 && index % PRODUCTS_PER_BATCH === 0) {
      onProgress(index / groups.length);
      await yieldToUi();
    }
    if (signal.aborted) break;
    if (suggestsAllergen(group[0].product, allergen, language)) matchingGroups.push(group);
  }
  return matchingGroups;
}

export function linkMeals({ repository }: AppDependencies, allergenId: string, foods: FoodEntry[]): Promise<void> {
  return repository.applyChanges(foods.map((food) => planAllergenIds(food, [...food.allergenIds, allergenId])));
}

/** Reads the meals again, so that an edit or a deletion made after `linkMeals` is kept. */
export async function unlinkMeals(
  { repository }: AppDependencies,
  allergenId: string,
  foodIds: Set<string>,
): Promise<void> {
  const { foods } = await repository.listByAllergen(allergenId);
  await repository.applyChanges(foods.filter(({ id }) => foodIds.has(id)).map((food) => planUnlink(food, allergenId)));
}

/** An edit keeps the lists that the form does not show, which an imported allergen can have. */
export async function saveCustomAllergen({ repository }: AppDependencies, values: CustomAllergenValues): Promise<void> {
  const original = await repository.get('customAllergens', values.id);
  const emptyLists = { crossReactIds: [], suggestedSymptoms: [], keywords: [] };
  await repository.put('customAllergens', { ...emptyLists, ...original, ...values, isCustom: true });
}

export async function countAllergenUsage({ repository }: AppDependencies, allergenId: string): Promise<AllergenUsage> {
  const { exposures, foods } = await repository.listByAllergen(allergenId);
  return { exposureCount: exposures.length, foodCount: foods.length };
}

/** Deletes the allergen with its exposures and food links, in one transaction. The meals stay. */
export async function deleteCustomAllergen({ repository }: AppDependencies, allergenId: string): Promise<void> {
  const { exposures, foods } = await repository.listByAllergen(allergenId);
  await repository.applyChanges([
    ...exposures.map(({ id }): Change => ({ action: 'delete', type: 'exposures', id })),
    ...foods.map((food) => planUnlink(food, allergenId)),
    { action: 'delete', type: 'userAllergens', id: allergenId },
    { action: 'delete', type: 'customAllergens', id: allergenId },
  ]);
}
