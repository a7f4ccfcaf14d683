import { press } from '../render-app';

export const ADD = 'Add to my allergens';
export const REMOVE = 'Remove from my allergens';
export const WRITE_ERROR = /couldn’t be saved/;

export function createUserAllergen(allergenId) {
  return { allergenId, addedAt: '2027-01-01T09:00:00+01:00' };
}

export async function listValues(repository, type, key) {
  return (await repository.list(type)).map((record) => record[key]);
}

export async function addAllergen(...symptomNames) {
  await press(ADD);
  for (const name of symptomNames) await press(name, 'checkbox');
  await press(ADD);
}
