import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { setExportStep } from '../../store/export-store';
import { useLastExportText } from './use-last-export-text';

export function ExportBackupRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="share-outline"
      title={t('backup.export.row')}
      detail={useLastExportText()}
      onPress={() => setExportStep('confirming')}
    />
  );
}
