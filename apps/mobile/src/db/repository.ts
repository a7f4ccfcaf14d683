import type {
  DateRange,
  Diary,
  FoodEntry,
  Language,
  RecordOf,
  RecordType,
  TimedRecords,
  TimedRecordType,
  TimelineItem,
  Timestamp,
} from '@catkin/core';

export type Appearance = 'system' | 'light' | 'dark';

/** The settings kept in the database. PIN data is kept in the secure store. */
export interface Settings {
  /** `null` follows the device locale. */
  language: Language | null;
  appearance: Appearance;
  /** Kept beside the diary, so that a secure store that loses the PIN cannot unlock it. Never in a backup. */
  pinEnabled: boolean;
  biometrics: boolean;
  disclaimerAccepted: boolean;
  lastExportedAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  appearance: 'system',
  pinEnabled: false,
  biometrics: false,
  disclaimerAccepted: false,
  lastExportedAt: null,
};

export type Change = {
  [Type in RecordType]:
    { action: 'put'; type: Type; record: RecordOf<Type> } | { action: 'delete'; type: Type; id: string };
}[RecordType];

/** A record of one of `types` matches when any one of the other three criteria does. */
export interface SearchQuery {
  types: readonly TimedRecordType[];
  /** A substring of a note, product or dose, compared after `foldText`. An empty text matches nothing. */
  text: string;
  allergenIds: string[];
  medicationIds: string[];
  limit: number;
}

export interface DiaryBounds {
  /** Timestamp of the timed record with the earliest instant. */
  firstTimestamp: Timestamp;
  /** The lowest and highest wall-clock dates of all timed records. */
  dateRange: DateRange;
}

/**
 * Every write is atomic: when its promise rejects, the stored data is unchanged.
 * A write rejects when it would leave a reference to a field, allergen or medication that does not exist.
 * The id of a `userAllergens` record is its `allergenId`.
 */
export interface Repository {
  /** Opens and migrates the database. It can be called again after a failure. */
  open(): Promise<void>;

  /** Timed records are ordered by instant, symptom fields by `order`, and the rest by insertion. */
  list<Type extends RecordType>(type: Type): Promise<RecordOf<Type>[]>;
  get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined>;
  put<Type extends RecordType>(type: Type, record: RecordOf<Type>): Promise<void>;
  /** Rejects for a symptom field that has ratings. */
  delete(type: RecordType, id: string): Promise<void>;
  /** Applies `changes` in order, in one transaction. */
  applyChanges(changes: Change[]): Promise<void>;
  /** Replaces every record and merges `settings`, in one transaction. `onProgress` receives 0 to 1. */
  replaceAll(diary: Diary, settings: Partial<Settings>, onProgress?: (fraction: number) => void): Promise<void>;
  /** Removes every record and setting, from the file's free pages too. */
  eraseAll(): Promise<void>;

  /** Returns the records whose wall-clock date lies in `range`, ordered by instant. */
  listInRange(range: DateRange): Promise<TimedRecords>;
  /** Returns at most `limit` records, newest first. */
  listLatest<Type extends TimedRecordType>(type: Type, limit: number): Promise<RecordOf<Type>[]>;
  listByAllergen(allergenId: string): Promise<Pick<TimedRecords, 'exposures' | 'foods'>>;
  /** Returns the newest entry of `product`, compared after `foldText`. */
  findLatestFood(product: string): Promise<FoodEntry | undefined>;
  /** Returns at most `query.limit` matches, newest first. */
  search(query: SearchQuery): Promise<TimelineItem[]>;
  hasRatings(fieldId: string): Promise<boolean>;
  countRecords(): Promise<Record<RecordType, number>>;
  /** Returns `undefined` when there is no timed record. */
  getBounds(): Promise<DiaryBounds | undefined>;

  getSettings(): Promise<Settings>;
  updateSettings(settings: Partial<Settings>): Promise<void>;
}
