import { getSymptomName, LIMITS } from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { TextField } from '../../components/TextField';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import { validateFieldName } from '../../services/field-service';
import { completeOnboarding } from '../../services/onboarding-service';
import { toggleItem } from '../allergens/toggle-item';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { SlidersIllustration } from './illustrations/SlidersIllustration';
import { StepLayout, type StepProps } from './StepLayout';

const COMMON_SYMPTOM_IDS = ['sneezing', 'itchy-eyes', 'rash', 'runny-nose', 'itching', 'bloating'];

export function SymptomsStep(stepProps: StepProps): ReactElement {
  const { t, formatter } = useTextContext();
  const runWrite = useDiaryWrite();
  const [selectedNames, setSelectedNames] = useState<string[]>([]);
  const [customName, setCustomName] = useState('');
  const nameError = validateFieldName(customName, []);
  const isNameTooLong = nameError === 'tooLong';
  const fieldNames = nameError ? selectedNames : [...selectedNames, customName];
  const startDiary = (names: string[]): Promise<boolean> =>
    runWrite((dependencies) => completeOnboarding(dependencies, names));

  return (
    <StepLayout
      {...stepProps}
      illustration={<SlidersIllustration />}
      title={t('onboarding.symptoms.title')}
      message={t('onboarding.symptoms.message')}
      nextLabel={t('onboarding.symptoms.start')}
      isNextDisabled={fieldNames.length === 0 || isNameTooLong}
      onNext={() => startDiary(fieldNames)}
      secondaryAction={<RestoreBackupButton />}
      onSkip={() => startDiary([])}
    >
      <ChipGroup style={styles.chips}>
        {COMMON_SYMPTOM_IDS.map((id) => getSymptomName(id, formatter.language)).map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            icon={selectedNames.includes(name) ? 'checkmark' : 'add'}
            isSelected={selectedNames.includes(name)}
            onPress={() => setSelectedNames(toggleItem(selectedNames, name))}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('onboarding.symptoms.customLabel')}
        value={customName}
        onChangeText={setCustomName}
        enterKeyHint="done"
        error={isNameTooLong ? t('onboarding.symptoms.nameTooLong', { maxLength: LIMITS.fieldNameLength }) : undefined}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({ chips: { justifyContent: 'center' } });
