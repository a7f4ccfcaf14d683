import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/use-dependencies';
import { verifyPin, type PinStatus } from '../../services/pin-service';
import type { KeypadAction } from './Keypad';
import { PinPad } from './PinPad';

interface CurrentPinFormProps {
  status: PinStatus;
  reloadStatus: () => Promise<unknown>;
  mark?: ReactNode;
  title: string;
  extraAction?: KeypadAction;
  onVerified: () => unknown;
  children?: ReactNode;
}

/** Asks for the stored PIN, which its last digit submits, and shows the lockout. */
export function CurrentPinForm({ status, reloadStatus, onVerified, ...padProps }: CurrentPinFormProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState<'wrongPin' | 'checkFailed'>();
  const { pinLength, remainingAttemptCount, remainingLockoutMs } = status;
  const isLockedOut = remainingLockoutMs > 0;
  if (isLockedOut && failure) setFailure(undefined);

  const submitPin = async (enteredPin: string): Promise<void> => {
    const result = await verifyPin(dependencies, enteredPin).then(
      (isCorrect) => (isCorrect ? 'verified' : 'wrongPin'),
      () => 'checkFailed' as const,
    );
    if (result === 'verified') {
      await onVerified();
    } else {
      dependencies.haptics.playError();
      await reloadStatus();
      setFailure(result);
    }
    setPin('');
  };

  const changePin = (nextPin: string): void => {
    // A complete PIN is being verified; a second attempt in parallel would read a stale attempt count.
    if (pin.length === pinLength) return;
    setPin(nextPin);
    setFailure(undefined);
    if (nextPin.length === pinLength) void submitPin(nextPin);
  };

  const failureMessage = failure && t(`lock.${failure}`, { count: remainingAttemptCount });
  return (
    <PinPad
      {...padProps}
      pin={pin}
      minLength={pinLength}
      onChange={changePin}
      isDisabled={isLockedOut}
      error={isLockedOut ? t('lock.lockout') : failureMessage}
      hint={isLockedOut ? t('lock.countdown', { secondCount: Math.ceil(remainingLockoutMs / 1000) }) : undefined}
    />
  );
}
