import { foldText, type Allergen, type FoodEntry, type Language } from '../diary';
import { suggestAllergenIds } from './food-matching';

/**
 * Returns the `foods` whose name suggests `allergen` and that are not linked to it, grouped by product.
 * `foods` is in time order. The groups, and the entries within each, are newest first.
 */
export function groupUnlinkedMeals(foods: FoodEntry[], allergen: Allergen, language: Language): FoodEntry[][] {
  const unlinkedFoods = foods.filter((food) => !food.allergenIds.includes(allergen.id)).reverse();
  const groupsByProduct = new Map<string, FoodEntry[]>();
  for (const food of unlinkedFoods) {
    const foldedProduct = foldText(food.product);
    const group = groupsByProduct.get(foldedProduct) ?? [];
    group.push(food);
    groupsByProduct.set(foldedProduct, group);
  }

  const customAllergens = allergen.isCustom ? [allergen] : [];
  return [...groupsByProduct.values()].filter(([latestFood]) =>
    suggestAllergenIds(latestFood.product, language, customAllergens).includes(allergen.id),
  );
}
