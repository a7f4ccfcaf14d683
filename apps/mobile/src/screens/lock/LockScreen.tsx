import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppMark } from '../../components/brand/AppMark';
import { Screen } from '../../components/Screen';
import { useRequiredContext } from '../../hooks/use-required-context';
import { CurrentPinForm } from './CurrentPinForm';
import { ForgotPinButton } from './ForgotPinButton';
import { UnreadablePin } from './UnreadablePin';
import { UnlockContext } from './use-app-lock';
import { useBiometricUnlock } from './use-biometric-unlock';
import { useIsShortWindow } from './use-is-short-window';
import { usePinStatus } from './use-pin-status';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const unlock = useRequiredContext(UnlockContext, 'UnlockContext');
  const { data: status, isLoadingError, refetch } = usePinStatus();
  const biometricAction = useBiometricUnlock(status, unlock);
  const markSize = useIsShortWindow() ? 56 : 72;

  return (
    <Screen>
      {isLoadingError && <UnreadablePin onRetry={refetch} />}
      {status && (
        <CurrentPinForm
          status={status}
          reloadStatus={refetch}
          mark={<AppMark size={markSize} />}
          title={t('lock.enterPin')}
          extraAction={biometricAction}
          onVerified={unlock}
        >
          <ForgotPinButton />
        </CurrentPinForm>
      )}
    </Screen>
  );
}
