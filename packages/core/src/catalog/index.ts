export { ALLERGENS, getAllergenName, getSeasonRegion, getTypicalProfile } from './allergens';
export * from './cross-reactions';
export * from './food-matching';
export { getMedicationName, MEDICATIONS, type Brand } from './medications';
export * from './search-allergens';
export * from './search-medications';
export * from './season';
export * from './symptoms';
