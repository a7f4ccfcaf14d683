import { foldText, type Allergen, type FoodEntry, type Language } from '../diary';
import { suggestAllergenIds } from './food-matching';

/**
 * Returns the `foods` that are not linked to `allergenId`, grouped by product.
 * `foods` is in time order. The groups, and the entries within each, are newest first.
 */
export function groupUnlinkedMeals(foods: FoodEntry[], allergenId: string): FoodEntry[][] {
  const unlinkedFoods = foods.filter((food) => !food.allergenIds.includes(allergenId)).reverse();
  const groupsByProduct = new Map<string, FoodEntry[]>();
  for (const food of unlinkedFoods) {
    const foldedProduct = foldText(food.product);
    const group = groupsByProduct.get(foldedProduct) ?? [];
    group.push(food);
    groupsByProduct.set(foldedProduct, group);
  }
  return [...groupsByProduct.values()];
}

export function suggestsAllergen(product: string, allergen: Allergen, language: Language): boolean {
  return suggestAllergenIds(product, language, allergen.isCustom ? [allergen] : []).includes(allergen.id);
}
