export { suggestAllergenIds } from './suggest-allergens';
