import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportBackupDialogs } from '../backup/ExportBackupDialogs';
import { useStackOptions } from './use-stack-options';

export function DiaryLayout(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <>
      <Stack screenOptions={screenOptions} />
      <ExportBackupDialogs />
    </>
  );
}
