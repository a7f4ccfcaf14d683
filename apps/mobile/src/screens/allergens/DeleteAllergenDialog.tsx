import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { QueryResult } from '../../components/QueryResult';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { useTextContext } from '../../hooks/use-text-context';
import { countAllergenUsage, type AllergenUsage } from '../../services/allergen-service';

function describeUsage(t: TFunction, { exposureCount, foodCount }: AllergenUsage): string {
  const sentences = [
    exposureCount + foodCount === 0 && t('allergens.delete.unused'),
    exposureCount > 0 && t('allergens.delete.exposures', { count: exposureCount }),
    foodCount > 0 && t('allergens.delete.foods', { count: foodCount }),
    t('allergens.delete.permanent'),
  ];
  return sentences.filter(Boolean).join(' ');
}

interface DeleteAllergenDialogProps {
  allergenId: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteAllergenDialog({ allergenId, onConfirm, onCancel }: DeleteAllergenDialogProps): ReactElement {
  const { t, catalog } = useTextContext();
  // Not cached, so that the confirmation never shows an outdated count.
  const usageQuery = useDiaryQuery(
    ['allergenUsage', allergenId],
    (dependencies) => countAllergenUsage(dependencies, allergenId),
    { gcTime: 0 },
  );
  return (
    <ConfirmDialog
      isDestructive
      title={t('allergens.delete.title', { name: catalog.getAllergenName(allergenId) })}
      confirmLabel={t('common.actions.delete')}
      isConfirmDisabled={!usageQuery.isSuccess}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <QueryResult query={usageQuery}>
        {(usage) => <AppText color="onSurfaceVariant">{describeUsage(t, usage)}</AppText>}
      </QueryResult>
    </ConfirmDialog>
  );
}
