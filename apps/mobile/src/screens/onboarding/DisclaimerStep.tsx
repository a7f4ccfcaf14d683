import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyNotice } from './EmergencyNotice';
import { ChartIllustration } from './illustrations/ChartIllustration';
import { StepLayout, type StepProps } from './StepLayout';

export function DisclaimerStep(stepProps: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepLayout
      {...stepProps}
      illustration={<ChartIllustration />}
      title={t('onboarding.disclaimer.title')}
      message={t('onboarding.disclaimer.message')}
      nextLabel={t('onboarding.disclaimer.accept')}
    >
      <EmergencyNotice />
    </StepLayout>
  );
}
