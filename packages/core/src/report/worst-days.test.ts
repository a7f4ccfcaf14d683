import { describe, expect, it } from 'vitest';
import { listTimelineItems } from './timeline-items';
import { listWorstDays } from './worst-days';

const createRecord = (dateTime, ratings) => ({ id: dateTime, timestamp: `2027-05-${dateTime}:00+02:00`, ratings });

function findWorstDays(records, limit = 5) {
  return listWorstDays(listTimelineItems({ entries: [], exposures: [], foods: [], intakes: [], ...records }), limit);
}

const listEntryIds = (days) => days.map(({ entry }) => entry.id);

describe('listWorstDays', () => {
  it('ranks by highest rating, then by the sum of ratings, up to the limit', () => {
    const entries = [
      createRecord('01T08:00', { itching: 7, sneezing: 3 }),
      createRecord('02T08:00', { itching: 9 }),
      createRecord('03T08:00', { itching: 7 }),
    ];

    expect(listEntryIds(findWorstDays({ entries }, 2))).toEqual(['02T08:00', '01T08:00']);
  });

  it('lists a day once, with its worst entry', () => {
    const entries = [createRecord('01T08:00', { itching: 9 }), createRecord('01T20:00', { itching: 8 })];

    expect(listEntryIds(findWorstDays({ entries }))).toEqual(['01T08:00']);
  });

  it('leaves out days without symptoms', () => {
    expect(
      findWorstDays({ entries: [createRecord('01T08:00', { itching: 0 }), createRecord('02T08:00', {})] }),
    ).toEqual([]);
  });

  it('gives the records from 24 hours before the entry up to its own time', () => {
    const [day] = findWorstDays({
      entries: [createRecord('02T08:00', { itching: 9 })],
      foods: ['01T07:59', '01T08:00', '02T08:00', '02T08:01'].map((dateTime) => createRecord(dateTime)),
    });

    expect(day.precedingItems.map(({ record }) => record.id)).toEqual(['01T08:00', '02T08:00']);
  });
});
