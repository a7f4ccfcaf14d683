import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useDiaryQuery } from '../../hooks/use-diary-query';
import { loadBiometricType, type BiometricType } from '../../services/biometrics-service';

interface BiometricOption {
  icon: IconName;
  label: string;
}

const ICONS: Record<BiometricType, IconName> = {
  face: 'scan-outline',
  fingerprint: 'finger-print-outline',
  other: 'finger-print-outline',
};

/** Returns `undefined` without enrolled hardware. Enrolment can change outside the app, so each mount reloads it. */
export function useBiometricOption(): BiometricOption | undefined {
  const { t } = useTranslation();
  const { data: type } = useDiaryQuery(['biometricType'], loadBiometricType, { staleTime: 0 });
  return type ? { icon: ICONS[type], label: t(`lock.biometrics.${type}`) } : undefined;
}
