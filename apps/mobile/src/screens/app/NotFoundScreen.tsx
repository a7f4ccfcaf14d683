import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon="compass-outline"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
      >
        <Button label={t('common.errors.goToToday')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </MessageScreen>
  );
}
