import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, getLocalDate, TIMED_RECORD_TYPES } from '../diary';
import { analyzeDiary } from './analyze-diary';
import { getFindingDetail } from './finding-detail';
import {
  createAllergen,
  createEntry,
  createField,
  createFood,
  createInput,
  createIntake,
} from './fixtures/create-input';
import { getAnalysisLoadRange } from './load-range';
import { listTriggerFindings } from './trigger-findings';

const PARAMETERS = { seed: 20_270_111, numRuns: 60 };
const ALLERGEN_IDS = ['milk', 'lactose', '__proto__'];

// Few distinct times and ratings make ties, constant groups, separation and collinearity common.
const timeArbitrary = fc.record({
  day: fc.nat(39),
  hour: fc.constantFrom(0, 8, 14, 21),
  offset: fc.constantFrom('+00:00', '+00:00', '+14:00', '-12:00'),
});

function createRecordsArbitrary(valueArbitrary, maxLength, createRecord) {
  return fc.array(fc.tuple(timeArbitrary, valueArbitrary), { maxLength, size: 'max' }).map((items) =>
    items.map(([{ day, hour, offset }, value], index) => {
      const record = createRecord(day, hour, value);
      return { ...record, id: String(index), timestamp: record.timestamp.replace('+00:00', offset) };
    }),
  );
}

const recordsArbitrary = fc.record({
  entries: fc
    .constantFrom([0], [7], [0, 10], [0, 0, 0, 0, 0, 0, 1], [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])
    .chain((ratings) => createRecordsArbitrary(fc.constantFrom(...ratings), 80, createEntry)),
  foods: fc
    .constantFrom(fc.subarray(ALLERGEN_IDS), fc.constant(ALLERGEN_IDS))
    .chain((idsArbitrary) =>
      createRecordsArbitrary(idsArbitrary, 40, (day, hour, allergenIds) => createFood(day, hour, { allergenIds })),
    ),
  intakes: createRecordsArbitrary(fc.constantFrom('cetirizine', 'loratadine'), 25, createIntake),
});

const inputArbitrary = fc
  .tuple(recordsArbitrary, fc.array(fc.constantFrom(0, 6, 24, 200), { minLength: 3, maxLength: 3 }))
  .map(([records, durations]) =>
    createInput(records, {
      allergens: ALLERGEN_IDS.map((id, index) => createAllergen(id, 0, durations[index])),
      symptomFields: [createField('itching'), createField('unrated')],
    }),
  );

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

function mapRecords(input, transform) {
  return {
    ...input,
    records: Object.fromEntries(TIMED_RECORD_TYPES.map((type) => [type, transform(input.records[type])])),
  };
}

describe('analyzeDiary on degenerate diaries', () => {
  it('yields finite numbers only', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const analysis = analyzeDiary(input);
      const details = analysis.triggers.map((pair) => getFindingDetail(input, pair));
      const numbers = listNumbers([analysis, listTriggerFindings(analysis), details]);
      expect(numbers.filter((number) => !Number.isFinite(number))).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
  });

  it('does not depend on the order of the records', () => {
    const property = fc.property(inputArbitrary, (input) => {
      expect(analyzeDiary(mapRecords(input, (records) => [...records].reverse()))).toEqual(analyzeDiary(input));
    });
    fc.assert(property, PARAMETERS);
  });

  it('gives the same result for the load range as for the whole diary', () => {
    const property = fc.property(inputArbitrary, fc.nat(30), (wholeInput, startDay) => {
      const range = { startDate: addDays('2026-01-01', startDay), endDate: addDays('2026-01-01', startDay + 14) };
      const { startDate, endDate } = getAnalysisLoadRange(range, wholeInput.allergens);
      const input = { ...wholeInput, range };
      const loadedInput = mapRecords(input, (records) =>
        records.filter(({ timestamp }) => getLocalDate(timestamp) >= startDate && getLocalDate(timestamp) <= endDate),
      );
      expect(analyzeDiary(loadedInput)).toEqual(analyzeDiary(input));
    });
    fc.assert(property, PARAMETERS);
  });

  it('loses no earlier exposure or intake by selecting a range', () => {
    const range = { startDate: '2026-01-20', endDate: '2026-02-03' };
    const isInRange = ({ timestamp }) =>
      getLocalDate(timestamp) >= range.startDate && getLocalDate(timestamp) <= range.endDate;
    const listExposedPairs = (input) =>
      analyzeDiary(input).triggers.filter(({ comparison }) => comparison.test.count > 0);
    const property = fc.property(inputArbitrary, (input) => {
      const records = { ...input.records, entries: input.records.entries.filter(isInRange) };
      expect(listExposedPairs({ ...input, range })).toEqual(listExposedPairs({ ...input, records }));
    });
    fc.assert(property, PARAMETERS);
  });

  it('analyses an empty diary', () => {
    expect(analyzeDiary(createInput({}, { firstTimestamp: null }))).toMatchObject({ triggers: [], entryCount: 0 });
  });
});
