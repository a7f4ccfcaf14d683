import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { createHref } from '../../hooks/use-route-params';

export function CustomAllergenActions({
  allergenId,
  onDelete,
}: {
  allergenId: string;
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon="create-outline"
        title={t('allergens.form.editTitle')}
        onPress={() => router.push(createHref('/custom-allergen', { id: allergenId }))}
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('allergens.delete.action')}
        trailing={null}
        onPress={onDelete}
      />
    </ListCard>
  );
}
