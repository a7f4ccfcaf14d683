import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { enableBiometrics } from '../../services/biometrics-service';
import { updateSettings } from '../../services/settings-service';

export function BiometricsRow({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useReferenceData();
  const runWrite = useDiaryWrite();
  const toggleBiometrics = (isOn: boolean): Promise<boolean> =>
    runWrite((dependencies) =>
      isOn
        ? enableBiometrics(dependencies, { promptMessage: label, cancelLabel: t('common.actions.cancel') })
        : updateSettings(dependencies, { biometrics: false }),
    );
  return <SwitchRow icon={icon} title={label} isOn={settings.biometrics} onToggle={toggleBiometrics} />;
}
