import { describe, expect, it } from 'vitest';
import { findSymptomField, getSymptomName } from './symptoms';

function createField(name: string, archived = false) {
  return { id: name, name, order: 0, archived, createdAt: '2027-01-01T08:00:00+01:00' };
}

describe('getSymptomName', () => {
  it('translates a symptom id', () => {
    expect(getSymptomName('sneezing', 'de')).toBe('Niesen');
  });

  it.each(['Sore ears', 'constructor'])('returns the free text %s unchanged', (text) => {
    expect(getSymptomName(text, 'de')).toBe(text);
  });
});

describe('findSymptomField', () => {
  it('matches a name in any language, ignoring case and accents', () => {
    expect(findSymptomField([createField('Toux'), createField('ETERNUEMENTS')], 'sneezing')?.name).toBe('ETERNUEMENTS');
  });

  it('prefers an active field to an archived one', () => {
    expect(findSymptomField([createField('Sneezing', true), createField('Niesen')], 'sneezing')?.name).toBe('Niesen');
  });

  it('does not match part of a name', () => {
    expect(findSymptomField([createField('Picor de ojos')], 'itching')).toBeUndefined();
  });
});
