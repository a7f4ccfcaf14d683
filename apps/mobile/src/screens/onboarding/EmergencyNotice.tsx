import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconParagraph } from './IconParagraph';

export function EmergencyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <IconParagraph
        isUrgent
        icon="call-outline"
        title={t('onboarding.disclaimer.emergencyTitle')}
        message={t('onboarding.disclaimer.emergencyMessage')}
      />
    </Card>
  );
}
