import type { Allergen, FoodEntry } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import { addUserAllergen, findUnlinkedMeals } from '../../services/allergen-service';
import { showToast } from '../../store/toast-store';
import { LinkMealsSheet } from './LinkMealsSheet';
import { SymptomSuggestionsDialog } from './SymptomSuggestionsDialog';

/** Suggests symptom fields, adds `allergen` to the user's allergens, and then offers to link matching past meals. */
export function AddAllergenFlow({ allergen, onClose }: { allergen: Allergen; onClose: () => void }): ReactElement {
  const { t, formatter } = useTextContext();
  const runWrite = useDiaryWrite();
  const [mealGroups, setMealGroups] = useState<FoodEntry[][]>();

  async function addAllergen(fieldNames: string[]): Promise<void> {
    let unlinkedGroups: FoodEntry[][] = [];
    const isAdded = await runWrite(async (dependencies) => {
      // The read comes first, so that the error toast is right to say that nothing has changed.
      unlinkedGroups = await findUnlinkedMeals(dependencies, allergen, formatter.language);
      await addUserAllergen(dependencies, allergen.id, fieldNames);
    });
    if (!isAdded) return;
    if (unlinkedGroups.length > 0) return setMealGroups(unlinkedGroups);
    showToast({ message: t('allergens.mine.added') });
    onClose();
  }

  if (mealGroups) return <LinkMealsSheet allergenId={allergen.id} mealGroups={mealGroups} onClose={onClose} />;
  return <SymptomSuggestionsDialog allergen={allergen} onConfirm={addAllergen} onCancel={onClose} />;
}
