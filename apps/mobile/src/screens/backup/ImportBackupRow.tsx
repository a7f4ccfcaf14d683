import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useImportBackup } from './use-import-backup';

export function ImportBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { chooseFile } = useImportBackup();
  return (
    <ListRow
      icon="download-outline"
      title={t('backup.import.row')}
      detail={t('backup.import.rowDetail')}
      onPress={chooseFile}
    />
  );
}
