import {
  findSymptomField,
  getSymptomName,
  getTypicalProfile,
  type Allergen,
  type Language,
  type SymptomField,
} from '@catkin/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useReferenceData } from '../../hooks/use-reference-data';
import { useTextContext } from '../../hooks/use-text-context';
import { validateFieldName } from '../../services/field-service';
import { toggleItem } from './toggle-item';

interface Suggestion {
  name: string;
  /** The state of the field that already tracks this symptom, if there is one. */
  fieldState?: 'active' | 'archived';
}

/** An existing field keeps its own name, so that ticking it cannot create a second one in another language. */
function listSuggestions(allergen: Allergen, fields: SymptomField[], language: Language): Suggestion[] {
  const { suggestedSymptoms } = allergen.suggestedSymptoms.length > 0 ? allergen : getTypicalProfile(allergen.category);
  return suggestedSymptoms
    .map((symptomId): Suggestion => {
      const field = findSymptomField(fields, symptomId);
      if (!field) return { name: getSymptomName(symptomId, language) };
      return { name: field.name, fieldState: field.archived ? 'archived' : 'active' };
    })
    .filter(({ name }) => !validateFieldName(name, []));
}

interface SymptomSuggestionsDialogProps {
  allergen: Allergen;
  /** The progress of a long search of past meals, from 0 to 1, while one runs. */
  searchFraction?: number;
  onConfirm: (fieldNames: string[]) => void;
  onCancel: () => void;
}

export function SymptomSuggestionsDialog({
  allergen,
  searchFraction,
  onConfirm,
  onCancel,
}: SymptomSuggestionsDialogProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { symptomFields } = useReferenceData();
  const [checkedNames, setCheckedNames] = useState<string[]>([]);
  const suggestions = listSuggestions(allergen, symptomFields, formatter.language);
  const options = suggestions.filter(({ fieldState }) => fieldState !== 'active');
  const activeNames = suggestions.filter(({ fieldState }) => fieldState === 'active').map(({ name }) => name);
  const isSearching = searchFraction !== undefined;

  return (
    <ConfirmDialog
      title={t(options.length > 0 ? 'allergens.suggestions.title' : 'allergens.suggestions.allActiveTitle')}
      message={options.length > 0 ? t('allergens.suggestions.message') : undefined}
      confirmLabel={t(isSearching ? 'allergens.meals.searching' : 'allergens.mine.add')}
      isConfirmDisabled={isSearching}
      onConfirm={() => onConfirm(checkedNames)}
      onCancel={onCancel}
    >
      <View>
        {options.map(({ name, fieldState }, index) => (
          <ChoiceRow
            key={index}
            role="checkbox"
            title={name}
            detail={fieldState && t('allergens.suggestions.archived')}
            isChecked={checkedNames.includes(name)}
            disabled={isSearching}
            onPress={() => setCheckedNames((names) => toggleItem(names, name))}
          />
        ))}
      </View>
      {activeNames.length > 0 && (
        <AppText variant="detail" color="onSurfaceVariant">
          {t('allergens.suggestions.active', { names: activeNames.join(', ') })}
        </AppText>
      )}
      {isSearching && <ProgressBar fraction={searchFraction} label={t('allergens.meals.searching')} />}
    </ConfirmDialog>
  );
}
