import type { UserAllergen } from '@catkin/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { removeUserAllergen, restoreUserAllergen } from '../../services/allergen-service';

export function MyAllergenButton({ allergenId, onAdd }: { allergenId: string; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useDiaryWrite();
  const showUndoToast = useUndoToast();
  const userAllergen = useReferenceData().userAllergens.find((record) => record.allergenId === allergenId);

  async function removeAllergen(record: UserAllergen): Promise<void> {
    if (!(await runWrite((dependencies) => removeUserAllergen(dependencies, allergenId)))) return;
    showUndoToast(t('allergens.mine.removed'), (dependencies) => restoreUserAllergen(dependencies, record));
  }

  if (!userAllergen) return <Button icon="add" label={t('allergens.mine.add')} onPress={onAdd} />;
  return (
    <Button
      variant="secondary"
      icon="bookmark"
      label={t('allergens.mine.remove')}
      onPress={() => removeAllergen(userAllergen)}
    />
  );
}
