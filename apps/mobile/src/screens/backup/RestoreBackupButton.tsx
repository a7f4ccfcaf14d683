import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useImportBackup } from './use-import-backup';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  const { chooseFile } = useImportBackup();
  return <Button variant="text" label={t('backup.import.restoreButton')} onPress={chooseFile} />;
}
