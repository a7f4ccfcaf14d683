import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBackPress } from '../../hooks/use-back-press';
import { useReferenceData } from '../../hooks/use-reference-data';
import { BiometricsRow } from '../lock/BiometricsRow';
import { NewPinForm } from '../lock/NewPinForm';
import { useBiometricOption } from '../lock/use-biometric-option';
import { LockIllustration } from './illustrations/LockIllustration';
import { StepLayout, type StepProps } from './StepLayout';

export function PinStep(stepProps: StepProps): ReactElement {
  const { t } = useTranslation();
  const { pinEnabled } = useReferenceData().settings;
  const biometricOption = useBiometricOption();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  if (pinEnabled) {
    return (
      <StepLayout
        {...stepProps}
        illustration={<LockIllustration />}
        title={t('lock.results.create')}
        message={t('onboarding.pin.enabledMessage')}
        nextLabel={t('common.actions.continue')}
      >
        {biometricOption && (
          <ListCard>
            <BiometricsRow {...biometricOption} />
          </ListCard>
        )}
      </StepLayout>
    );
  }
  if (isKeypadOpen) return <PinSetup onClose={() => setIsKeypadOpen(false)} />;
  return (
    <StepLayout
      {...stepProps}
      illustration={<LockIllustration />}
      title={t('onboarding.pin.title')}
      message={t('onboarding.pin.message')}
      nextLabel={t('lock.actions.create')}
      onNext={() => setIsKeypadOpen(true)}
      onSkip={stepProps.onNext}
    />
  );
}

function PinSetup({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  useBackPress(onClose);
  return (
    <Screen header={<ScreenHeader navigation="close" title={t('lock.actions.create')} onNavigate={onClose} />}>
      <NewPinForm onSaved={onClose} />
    </Screen>
  );
}
