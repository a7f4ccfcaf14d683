import {
  getTypicalProfile,
  parseReactionHours,
  validateAllergenName,
  type Allergen,
  type AllergenCategory,
  type AllergenNameError,
  type HourField,
  type HoursErrors,
  type ReactionHours,
} from '@catkin/core';
import { useState } from 'react';
import { useDiaryWrite } from '../../hooks/use-diary-write';
import { useTextContext } from '../../hooks/use-text-context';
import type { Formatter } from '../../i18n/formatter';
import { saveCustomAllergen } from '../../services/allergen-service';

export type FormSection = 'name' | 'hours';

interface Draft {
  name: string;
  category: AllergenCategory;
  hourTexts: Record<HourField, string>;
  seasonMonths: number[];
}

export interface CustomAllergenFormOptions {
  allergenId: string;
  original?: Allergen;
  initialName?: string;
  initialCategory?: AllergenCategory;
}

interface CustomAllergenForm {
  draft: Draft;
  /** Empty until the first attempt to save. */
  errors: HoursErrors & { name?: AllergenNameError };
  hasChanges: boolean;
  isSaved: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Calls `onInvalid` with the first section that has an error, instead of saving. */
  save: (onInvalid: (section: FormSection) => void) => Promise<void>;
}

function formatHours({ formatNumber }: Formatter, { onsetH, peakH, durationH }: ReactionHours): Draft['hourTexts'] {
  return { onsetH: formatNumber(onsetH), peakH: formatNumber(peakH), durationH: formatNumber(durationH) };
}

export function useCustomAllergenForm({
  allergenId,
  original,
  initialName = '',
  initialCategory = 'food',
}: CustomAllergenFormOptions): CustomAllergenForm {
  const { catalog, formatter } = useTextContext();
  const runWrite = useDiaryWrite();
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [status, setStatus] = useState<'editing' | 'submitted' | 'saved'>('editing');

  // A new allergen's hours follow its category until the user types their own.
  const initialDraft: Draft = {
    name: original?.customName ?? initialName,
    category: original?.category ?? initialCategory,
    hourTexts: formatHours(formatter, original ?? getTypicalProfile(changes.category ?? initialCategory)),
    seasonMonths: original?.seasonMonths ?? [],
  };
  const draft = { ...initialDraft, ...changes };

  function validateName(): AllergenNameError | undefined {
    // An unchanged name can equal a catalogue name after an import or a change of language.
    if (draft.name === original?.customName) return undefined;
    const otherAllergens = catalog.allergens.filter(({ id }) => id !== allergenId);
    return validateAllergenName(
      draft.name,
      otherAllergens.map(({ id }) => catalog.getAllergenName(id)),
    );
  }

  const parsedHours = parseReactionHours(draft.hourTexts);
  const hoursErrors = 'errors' in parsedHours ? parsedHours.errors : {};

  async function save(onInvalid: (section: FormSection) => void): Promise<void> {
    if (status === 'saved') return;
    setStatus('submitted');
    if (validateName()) return onInvalid('name');
    if ('errors' in parsedHours) return onInvalid('hours');
    const { name, category, seasonMonths } = draft;
    const values = { id: allergenId, customName: name.trim(), category, seasonMonths, ...parsedHours.hours };
    if (await runWrite((dependencies) => saveCustomAllergen(dependencies, values))) setStatus('saved');
  }

  return {
    draft,
    errors: status === 'submitted' ? { name: validateName(), ...hoursErrors } : {},
    hasChanges: status !== 'saved' && JSON.stringify(draft) !== JSON.stringify(initialDraft),
    isSaved: status === 'saved',
    updateDraft: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
    save,
  };
}
