import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { selectToday } from '../../store/day-store';
import { MessageScreen } from './MessageScreen';

/** The root layout's error boundary, where it also catches the errors of overlays. A retry starts locked. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const returnToToday = (): void => {
    selectToday();
    router.replace('/');
    void retry();
  };
  return (
    <MessageScreen>
      <EmptyState
        isError
        icon="alert-circle-outline"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
      >
        <Button label={t('common.errors.goToToday')} onPress={returnToToday} />
      </EmptyState>
    </MessageScreen>
  );
}
