import { useTranslation } from 'react-i18next';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useToday } from '../../hooks/use-today';
import { countDaysSince } from '../../services/backup-service';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const today = useToday();
  const { lastExportedAt } = useReferenceData().settings;
  if (lastExportedAt === null) return t('backup.lastExport.never');
  const count = countDaysSince(lastExportedAt, today);
  return count === 0 ? t('backup.lastExport.today') : t('backup.lastExport.daysAgo', { count });
}
