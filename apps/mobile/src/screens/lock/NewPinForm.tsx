import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDependencies } from '../../hooks/use-dependencies';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { PIN_LENGTH, setPin } from '../../services/pin-service';
import { PinPad } from './PinPad';

interface FormState {
  pin: string;
  /** Set once the user has moved on to repeating `pin`. */
  repeatedPin?: string;
  hasMismatch?: boolean;
}

/** Asks for a new PIN twice, and stores it. */
export function NewPinForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const runWrite = useDiaryWrite();
  const [{ pin, repeatedPin, hasMismatch }, setForm] = useState<FormState>({ pin: '' });

  const changeRepeatedPin = async (nextPin: string): Promise<void> => {
    setForm({ pin, repeatedPin: nextPin });
    if (nextPin.length < pin.length) return;
    if (nextPin !== pin) {
      haptics.playError();
      setForm({ pin: '', hasMismatch: true });
    } else if (await runWrite((dependencies) => setPin(dependencies, pin))) {
      onSaved();
    } else {
      setForm({ pin, repeatedPin: '' });
    }
  };

  if (repeatedPin !== undefined) {
    return (
      <PinPad title={t('lock.newPin.repeat')} pin={repeatedPin} minLength={pin.length} onChange={changeRepeatedPin}>
        <Button variant="text" label={t('lock.newPin.startAgain')} onPress={() => setForm({ pin: '' })} />
      </PinPad>
    );
  }
  return (
    <PinPad
      title={t('lock.newPin.choose')}
      error={hasMismatch ? t('lock.newPin.mismatch') : undefined}
      hint={hasMismatch ? undefined : t('lock.newPin.hint')}
      pin={pin}
      minLength={PIN_LENGTH.min}
      maxLength={PIN_LENGTH.max}
      onChange={(nextPin) => setForm({ pin: nextPin })}
    >
      <Button
        label={t('common.actions.continue')}
        disabled={pin.length < PIN_LENGTH.min}
        onPress={() => setForm({ pin, repeatedPin: '' })}
      />
    </PinPad>
  );
}
