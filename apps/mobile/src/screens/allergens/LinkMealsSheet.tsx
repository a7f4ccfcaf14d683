import { getLocalDate, type FoodEntry } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DialogActions } from '../../components/overlay/DialogActions';
import { Sheet } from '../../components/overlay/Sheet';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { linkMeals, unlinkMeals } from '../../services/allergen-service';
import { toggleItem } from './toggle-item';

/** A sheet is not virtualised, and years of meals can hold hundreds of matching products. */
const PAGE_SIZE = 30;

interface LinkMealsSheetProps {
  allergenId: string;
  /** One group for each product, newest entry first. */
  mealGroups: FoodEntry[][];
  onClose: () => void;
}

export function LinkMealsSheet({ allergenId, mealGroups, onClose }: LinkMealsSheetProps): ReactElement {
  const { t, catalog, formatter } = useTextContext();
  const runWrite = useDiaryWrite();
  const showUndoToast = useUndoToast();
  const [checkedGroups, setCheckedGroups] = useState(mealGroups);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isLinking, setIsLinking] = useState(false);
  const checkedFoods = checkedGroups.flat();

  async function linkCheckedFoods(): Promise<void> {
    setIsLinking(true);
    const isLinked = await runWrite((dependencies) => linkMeals(dependencies, allergenId, checkedFoods));
    setIsLinking(false);
    if (!isLinked) return;
    const foodIds = new Set(checkedFoods.map(({ id }) => id));
    showUndoToast(t('allergens.meals.linked', { count: foodIds.size }), (dependencies) =>
      unlinkMeals(dependencies, allergenId, foodIds),
    );
    onClose();
  }

  // Thousands of meals take seconds to write, and the transaction cannot be cancelled.
  const footer = isLinking ? (
    <Button disabled label={t('allergens.meals.linking')} />
  ) : (
    <DialogActions
      confirmLabel={t('allergens.meals.link', { count: checkedFoods.length })}
      cancelLabel={t('allergens.meals.skip')}
      isConfirmDisabled={checkedFoods.length === 0}
      onConfirm={linkCheckedFoods}
      onCancel={onClose}
    />
  );

  return (
    <Sheet title={t('allergens.meals.title')} onClose={onClose} footer={footer}>
      <AppText color="onSurfaceVariant">
        {t('allergens.meals.message', { name: catalog.getAllergenName(allergenId) })}
      </AppText>
      <View>
        {mealGroups.slice(0, visibleCount).map((group) => (
          <ChoiceRow
            key={group[0].id}
            role="checkbox"
            title={group[0].product}
            detail={t('allergens.meals.detail', {
              count: group.length,
              date: formatter.formatDate(getLocalDate(group[0].timestamp), 'dayMonthYear'),
            })}
            isChecked={checkedGroups.includes(group)}
            disabled={isLinking}
            onPress={() => setCheckedGroups((groups) => toggleItem(groups, group))}
          />
        ))}
      </View>
      {visibleCount < mealGroups.length && (
        <Button
          variant="secondary"
          label={t('allergens.meals.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
