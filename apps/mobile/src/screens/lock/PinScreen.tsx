import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../components/go-back';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useRouteParams } from '../../hooks/use-route-params';
import { removePin } from '../../services/pin-service';
import { showToast } from '../../store/toast-store';
import { CurrentPinForm } from './CurrentPinForm';
import { NewPinForm } from './NewPinForm';
import { UnreadablePin } from './UnreadablePin';
import { usePinStatus } from './use-pin-status';

type PinAction = 'create' | 'change' | 'remove';

/** The stored setting decides whether the current PIN is required, so that no link can skip that step. */
function selectAction(pinEnabled: boolean, requestedAction?: string): PinAction {
  if (!pinEnabled) return 'create';
  return requestedAction === 'remove' ? 'remove' : 'change';
}

/** Sets or changes the PIN, or turns it off with the parameter `action=remove`. */
export function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useDiaryWrite();
  const { pinEnabled } = useReferenceData().settings;
  const params = useRouteParams<{ action?: string }>();
  const [action] = useState(selectAction(pinEnabled, params.action));
  const [needsCurrentPin, setNeedsCurrentPin] = useState(pinEnabled);

  const closeWithResult = (): void => {
    showToast({ message: t(`lock.results.${action}`) });
    goBack();
  };
  const handleVerified = async (): Promise<void> => {
    if (action === 'change') setNeedsCurrentPin(false);
    else if (await runWrite(removePin)) closeWithResult();
  };

  return (
    <Screen header={<ScreenHeader navigation="close" title={t(`lock.actions.${action}`)} />}>
      {needsCurrentPin ? <CurrentPinStep onVerified={handleVerified} /> : <NewPinForm onSaved={closeWithResult} />}
    </Screen>
  );
}

function CurrentPinStep({ onVerified }: { onVerified: () => Promise<void> }): ReactElement | undefined {
  const { t } = useTranslation();
  const { data: status, isLoadingError, refetch } = usePinStatus();
  if (isLoadingError) return <UnreadablePin onRetry={refetch} />;
  return (
    status && (
      <CurrentPinForm
        status={status}
        reloadStatus={refetch}
        title={t('lock.enterCurrentPin')}
        onVerified={onVerified}
      />
    )
  );
}
