import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ReadError({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title={t('common.errors.readTitle')}
      message={t('common.errors.readMessage')}
    >
      <Button label={t('common.actions.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
