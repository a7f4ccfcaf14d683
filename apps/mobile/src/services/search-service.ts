import {
  searchAllergens,
  searchMedications,
  TIMED_RECORD_TYPES,
  type Language,
  type TimedRecordType,
  type TimelineItem,
} from '@catkin/core';
import type { Catalog } from './catalog';
import type { AppDependencies } from './dependencies';

export interface SearchRequest {
  text: string;
  /** Absent for all types. */
  type?: TimedRecordType;
  /** The language in which catalogue names are matched. */
  language: Language;
  limit: number;
}

export interface SearchResult {
  /** Newest first. */
  items: TimelineItem[];
  hasMore: boolean;
}

/** The catalogue search ignores punctuation, so a text without a letter or digit would match every name. */
const NAME_PATTERN = /[\p{L}\p{N}]/u;

/** Finds `text` in notes, products and doses, and in the names of allergens, medications and brands. */
export async function searchDiary(
  { repository }: AppDependencies,
  catalog: Catalog,
  { text, type, language, limit }: SearchRequest,
): Promise<SearchResult> {
  const canMatchName = NAME_PATTERN.test(text);
  const allergens = canMatchName ? searchAllergens(catalog.allergens, text, language) : [];
  const medicationMatches = canMatchName ? searchMedications(catalog.medications, text, language) : [];
  const items = await repository.search({
    types: type ? [type] : TIMED_RECORD_TYPES,
    text,
    allergenIds: allergens.map(({ id }) => id),
    medicationIds: medicationMatches.map(({ medication }) => medication.id),
    limit: limit + 1,
  });
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}
