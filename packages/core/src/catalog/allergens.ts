import { ALLERGEN_CATEGORIES, type Allergen, type AllergenCategory, type Language } from '../diary';
import { getCrossReactionReasonIds } from './cross-reaction-pairs';
import animal from './data/allergens/animal.json';
import chemical from './data/allergens/chemical.json';
import food from './data/allergens/food.json';
import medication from './data/allergens/medication.json';
import mite from './data/allergens/mite.json';
import mould from './data/allergens/mould.json';
import other from './data/allergens/other.json';
import pollen from './data/allergens/pollen.json';
import venom from './data/allergens/venom.json';
import mechanisms from './data/mechanisms.json';
import { getFoodKeywords } from './food-matching/keywords';
import { TRANSLATIONS } from './translations';

type ReactionProfile = Pick<Allergen, 'onsetH' | 'peakH' | 'durationH' | 'suggestedSymptoms'>;

interface AllergenDefinition {
  id: string;
  /** Key in mechanisms.json, which holds the hours and the default symptoms. */
  mechanism: string;
  seasonMonths?: number[];
  /** `mediterranean`, or absent for Central Europe. */
  seasonRegion?: string;
  suggestedSymptoms?: string[];
}

const PROFILES_BY_MECHANISM: Record<string, ReactionProfile> = mechanisms;

const DEFINITIONS_BY_CATEGORY: Record<AllergenCategory, AllergenDefinition[]> = {
  food,
  pollen,
  animal,
  mite,
  mould,
  venom,
  chemical,
  medication,
  other,
};

const TYPICAL_MECHANISMS: Record<AllergenCategory, keyof typeof mechanisms> = {
  food: 'ige-food',
  pollen: 'inhalant',
  animal: 'inhalant',
  mite: 'inhalant',
  mould: 'inhalant',
  venom: 'venom',
  chemical: 'contact-dermatitis',
  medication: 'drug-immediate',
  other: 'inhalant',
};

function createAllergen(definition: AllergenDefinition, category: AllergenCategory): Allergen {
  const { id, mechanism, seasonMonths = [], suggestedSymptoms } = definition;
  const profile = PROFILES_BY_MECHANISM[mechanism];
  return {
    id,
    nameKey: id,
    category,
    isCustom: false,
    ...profile,
    seasonMonths,
    crossReactIds: [...getCrossReactionReasonIds(id).keys()],
    suggestedSymptoms: suggestedSymptoms ?? profile.suggestedSymptoms,
    keywords: getFoodKeywords(id),
  };
}

export const ALLERGENS: Allergen[] = ALLERGEN_CATEGORIES.flatMap((category) =>
  DEFINITIONS_BY_CATEGORY[category].map((definition) => createAllergen(definition, category)),
);

/** Returns the display name, followed by the search synonyms. A custom allergen has only its name. */
export function getAllergenTerms(allergen: Allergen, language: Language): string[] {
  return allergen.customName === undefined
    ? TRANSLATIONS[language].allergens[allergen.nameKey ?? allergen.id]
    : [allergen.customName];
}

export function getAllergenName(allergen: Allergen, language: Language): string {
  return getAllergenTerms(allergen, language)[0];
}

/** Returns the profile that a new custom allergen of `category` starts with. */
export function getTypicalProfile(category: AllergenCategory): ReactionProfile {
  return mechanisms[TYPICAL_MECHANISMS[category]];
}

/** Returns the region that the season months describe. A custom or year-round allergen has none. */
export function getSeasonRegion(allergen: Allergen): 'centralEurope' | 'mediterranean' | undefined {
  const definition = DEFINITIONS_BY_CATEGORY[allergen.category].find(({ id }) => id === allergen.id);
  if (!definition?.seasonMonths) return undefined;
  return definition.seasonRegion === 'mediterranean' ? 'mediterranean' : 'centralEurope';
}
