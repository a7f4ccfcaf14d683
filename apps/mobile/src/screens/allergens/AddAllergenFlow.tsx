import type { Allergen, FoodEntry } from '@catkin/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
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
  const [searchFraction, setSearchFraction] = useState<number>();
  const searchControllerRef = useRef<AbortController>(undefined);

  // Closing the dialog during a long search cancels the addition.
  useEffect(() => () => searchControllerRef.current?.abort(), []);

  async function addAllergen(fieldNames: string[]): Promise<void> {
    let unlinkedGroups: FoodEntry[][] = [];
    const isWritten = await runWrite(async (dependencies) => {
      searchControllerRef.current = new AbortController();
      const { signal } = searchControllerRef.current;
      const options = { language: formatter.language, signal, onProgress: setSearchFraction };
      // The read comes first, so that the error toast is right to say that nothing has changed.
      unlinkedGroups = await findUnlinkedMeals(dependencies, allergen, options);
      if (!signal.aborted) await addUserAllergen(dependencies, allergen.id, fieldNames);
    });
    setSearchFraction(undefined);
    if (!isWritten || searchControllerRef.current?.signal.aborted) return;
    if (unlinkedGroups.length > 0) return setMealGroups(unlinkedGroups);
    showToast({ message: t('allergens.mine.added') });
    onClose();
  }

  if (mealGroups) return <LinkMealsSheet allergenId={allergen.id} mealGroups={mealGroups} onClose={onClose} />;
  return (
    <SymptomSuggestionsDialog
      allergen={allergen}
      searchFraction={searchFraction}
      onConfirm={addAllergen}
      onCancel={onClose}
    />
  );
}
