/**
 * A foreign key cannot point into the bundled catalogue. So `custom_allergen_id` and `custom_medication_id` repeat an
 * id that is not a catalogue id, and carry the key. The keys are deferred, so the order of a transaction's changes is free.
 * `search_text` is the record's note, product or dose after `foldText`.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  json_value TEXT NOT NULL
) STRICT;

CREATE TABLE symptom_fields (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sort_order INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE custom_allergens (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  onset_hours REAL NOT NULL,
  peak_hours REAL NOT NULL,
  duration_hours REAL NOT NULL,
  season_months TEXT NOT NULL,
  cross_react_ids TEXT NOT NULL,
  suggested_symptoms TEXT NOT NULL,
  keywords TEXT NOT NULL
) STRICT;

CREATE TABLE custom_medications (
  id TEXT PRIMARY KEY,
  generic TEXT NOT NULL,
  brand_names TEXT NOT NULL,
  class TEXT NOT NULL
) STRICT;

CREATE TABLE user_allergens (
  allergen_id TEXT PRIMARY KEY,
  custom_allergen_id TEXT REFERENCES custom_allergens DEFERRABLE INITIALLY DEFERRED,
  added_at TEXT NOT NULL
) STRICT;

CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  timestamp TEXT NOT NULL,
  epoch_ms INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  search_text TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX entries_by_instant ON entries (epoch_ms);
CREATE INDEX entries_by_date ON entries (local_date);

CREATE TABLE ratings (
  entry_id TEXT NOT NULL REFERENCES entries ON DELETE CASCADE,
  field_id TEXT NOT NULL REFERENCES symptom_fields DEFERRABLE INITIALLY DEFERRED,
  rating INTEGER NOT NULL CHECK (rating BETWEEN 0 AND 10),
  PRIMARY KEY (entry_id, field_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX ratings_by_field ON ratings (field_id);

CREATE TABLE exposures (
  id TEXT PRIMARY KEY,
  timestamp TEXT NOT NULL,
  epoch_ms INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  search_text TEXT NOT NULL,
  allergen_id TEXT NOT NULL,
  custom_allergen_id TEXT REFERENCES custom_allergens DEFERRABLE INITIALLY DEFERRED,
  intensity INTEGER NOT NULL CHECK (intensity BETWEEN 1 AND 3),
  note TEXT
) STRICT;
CREATE INDEX exposures_by_instant ON exposures (epoch_ms);
CREATE INDEX exposures_by_date ON exposures (local_date);
CREATE INDEX exposures_by_allergen ON exposures (allergen_id);

CREATE TABLE foods (
  id TEXT PRIMARY KEY,
  timestamp TEXT NOT NULL,
  epoch_ms INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  search_text TEXT NOT NULL,
  product TEXT NOT NULL,
  amount REAL NOT NULL CHECK (amount > 0),
  unit TEXT NOT NULL,
  context TEXT NOT NULL
) STRICT;
CREATE INDEX foods_by_instant ON foods (epoch_ms);
CREATE INDEX foods_by_date ON foods (local_date);
CREATE INDEX foods_by_product ON foods (search_text, epoch_ms);

CREATE TABLE food_allergens (
  food_id TEXT NOT NULL REFERENCES foods ON DELETE CASCADE,
  position INTEGER NOT NULL,
  allergen_id TEXT NOT NULL,
  custom_allergen_id TEXT REFERENCES custom_allergens DEFERRABLE INITIALLY DEFERRED,
  PRIMARY KEY (food_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX food_allergens_by_allergen ON food_allergens (allergen_id);

CREATE TABLE intakes (
  id TEXT PRIMARY KEY,
  timestamp TEXT NOT NULL,
  epoch_ms INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  search_text TEXT NOT NULL,
  medication_id TEXT NOT NULL,
  custom_medication_id TEXT REFERENCES custom_medications DEFERRABLE INITIALLY DEFERRED,
  dose TEXT
) STRICT;
CREATE INDEX intakes_by_instant ON intakes (epoch_ms);
CREATE INDEX intakes_by_date ON intakes (local_date);
`;
