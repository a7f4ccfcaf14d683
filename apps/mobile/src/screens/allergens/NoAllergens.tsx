import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { EmptyCause } from './allergen-filter';

interface NoAllergensProps {
  query: string;
  cause: EmptyCause;
  onCreate: () => void;
  onClearFilters: () => void;
}

export function NoAllergens({ query, cause, onCreate, onClearFilters }: NoAllergensProps): ReactElement {
  const { t } = useTranslation();
  if (cause === 'query') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('allergens.list.query.title')}
        message={t('allergens.list.query.message', { query: query.trim() })}
      >
        <Button label={t('allergens.list.create')} onPress={onCreate} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={cause === 'noneMine' ? 'bookmark-outline' : 'funnel-outline'}
      title={t(`allergens.list.${cause}.title`)}
      message={t(`allergens.list.${cause}.message`)}
    >
      <Button label={t('allergens.list.showAll')} onPress={onClearFilters} />
    </EmptyState>
  );
}
