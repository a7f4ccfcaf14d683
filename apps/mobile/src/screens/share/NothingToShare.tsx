import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenDay } from '../../hooks/use-open-day';
import { useToday } from '../../hooks/use-today';

interface NothingToShareProps {
  isDiaryEmpty: boolean;
  onSelectAll: () => void;
}

export function NothingToShare({ isDiaryEmpty, onSelectAll }: NothingToShareProps): ReactElement {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const today = useToday();
  const cause = isDiaryEmpty ? 'emptyDiary' : 'emptyRange';
  return (
    <EmptyState
      icon="document-text-outline"
      title={t(`report.screen.${cause}.title`)}
      message={t(`report.screen.${cause}.message`)}
    >
      {isDiaryEmpty ? (
        <Button label={t('common.errors.goToToday')} onPress={() => openDay(today)} />
      ) : (
        <Button label={t('report.screen.emptyRange.action')} onPress={onSelectAll} />
      )}
    </EmptyState>
  );
}
