import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceData } from '../../hooks/use-reference-data';
import { verifyBiometrics } from '../../services/biometrics-service';
import type { PinStatus } from '../../services/pin-service';
import type { KeypadAction } from './Keypad';
import { useBiometricOption } from './use-biometric-option';

/**
 * Returns the keypad's biometric key, and opens the prompt once by itself. It does not reopen on `active`,
 * because closing the prompt causes that state.
 */
export function useBiometricUnlock(status: PinStatus | undefined, onVerified: () => void): KeypadAction | undefined {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { settings } = useReferenceData();
  const option = useBiometricOption();
  const isAvailable = settings.biometrics && option !== undefined && status !== undefined;

  const openPrompt = async (): Promise<void> => {
    const labels = { promptMessage: t('lock.biometrics.prompt'), cancelLabel: t('lock.biometrics.usePin') };
    if (await verifyBiometrics(dependencies, labels)) onVerified();
  };
  const openInitialPrompt = useEffectEvent(() => {
    if (status?.remainingLockoutMs === 0) void openPrompt();
  });

  useEffect(() => {
    if (isAvailable) openInitialPrompt();
  }, [isAvailable]);

  return isAvailable ? { ...option, onPress: openPrompt } : undefined;
}
