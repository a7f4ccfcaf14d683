import { describe, expect, it } from 'vitest';
import { collectDailyMaxima, collectExposureDates, summarizeMedicationUse } from './record-summaries';

const createRecord = (dateTime, properties) => ({ timestamp: `${dateTime}:00+02:00`, ...properties });

describe('collectDailyMaxima', () => {
  it('takes the highest rating of each wall-clock date, and skips unrated days', () => {
    const entries = [
      createRecord('2027-05-03T00:30', { ratings: { itching: 7 } }),
      createRecord('2027-05-03T20:00', { ratings: { itching: 2 } }),
      createRecord('2027-05-04T20:00', { ratings: { sneezing: 4 } }),
      createRecord('2027-05-05T20:00', { ratings: { itching: 0 } }),
    ];

    expect([...collectDailyMaxima(entries, 'itching')]).toEqual([
      ['2027-05-03', 7],
      ['2027-05-05', 0],
    ]);
  });

  it('does not read an inherited property as a rating', () => {
    expect(collectDailyMaxima([createRecord('2027-05-03T08:00', { ratings: {} })], 'constructor').size).toBe(0);
  });
});

describe('collectExposureDates', () => {
  it('counts exposures and linked foods', () => {
    const exposures = [createRecord('2027-05-03T08:00', { allergenId: 'milk' })];
    const foods = [
      createRecord('2027-05-04T08:00', { allergenIds: ['egg', 'milk'] }),
      createRecord('2027-05-05T08:00', { allergenIds: ['egg'] }),
    ];

    expect([...collectExposureDates({ exposures, foods }, ['milk'])]).toEqual(['2027-05-03', '2027-05-04']);
  });
});

describe('summarizeMedicationUse', () => {
  it('summarises each medication, most intakes first', () => {
    const intakes = [
      createRecord('2027-05-01T08:00', { medicationId: 'salbutamol' }),
      createRecord('2027-05-03T08:00', { medicationId: 'cetirizine', dose: '5 mg' }),
      createRecord('2027-05-03T20:00', { medicationId: 'cetirizine', dose: '10 mg' }),
      createRecord('2027-05-04T08:00', { medicationId: 'cetirizine', dose: '10 mg' }),
    ];

    expect(summarizeMedicationUse(intakes)).toEqual([
      { medicationId: 'cetirizine', intakeCount: 3, dayCount: 2, lastDate: '2027-05-04', usualDose: '10 mg' },
      { medicationId: 'salbutamol', intakeCount: 1, dayCount: 1, lastDate: '2027-05-01' },
    ]);
  });
});
