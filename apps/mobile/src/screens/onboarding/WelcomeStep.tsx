import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import { updateSettings } from '../../services/settings-service';
import { LANGUAGE_OPTIONS } from '../settings/language-options';
import { WelcomeIllustration } from './illustrations/WelcomeIllustration';
import { StepLayout, type StepProps } from './StepLayout';

export function WelcomeStep(stepProps: StepProps): ReactElement {
  const { t, formatter } = useTextContext();
  const runWrite = useDiaryWrite();
  return (
    <StepLayout
      {...stepProps}
      illustration={<WelcomeIllustration />}
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      nextLabel={t('common.actions.continue')}
    >
      <ListCard role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGE_OPTIONS.map(({ value: language, label }) => (
          <ChoiceRow
            key={language}
            role="radio"
            title={label}
            isChecked={language === formatter.language}
            onPress={() => runWrite((dependencies) => updateSettings(dependencies, { language }))}
          />
        ))}
      </ListCard>
    </StepLayout>
  );
}
