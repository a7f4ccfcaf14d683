import type { ReactElement } from 'react';
import { selectOnboardingStep, useOnboardingStore } from '../../store/onboarding-store';
import { DisclaimerStep } from './DisclaimerStep';
import { PinStep } from './PinStep';
import { SymptomsStep } from './SymptomsStep';
import { useCompletionAfterRestore } from './use-completion-after-restore';
import { WelcomeStep } from './WelcomeStep';

/** Restoring a backup is part of the last step, so the disclaimer and the PIN come before any diary data. */
const STEPS = [WelcomeStep, DisclaimerStep, PinStep, SymptomsStep];

export function OnboardingScreen(): ReactElement {
  useCompletionAfterRestore();
  const stepIndex = useOnboardingStore((state) => state.stepIndex);
  const Step = STEPS[stepIndex];
  return (
    <Step
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onNext={() => selectOnboardingStep(stepIndex + 1)}
      onBack={stepIndex > 0 ? () => selectOnboardingStep(stepIndex - 1) : undefined}
    />
  );
}
