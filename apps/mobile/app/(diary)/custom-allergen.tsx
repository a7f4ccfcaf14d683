export { CustomAllergenScreen as default } from '../../src/screens/allergens/CustomAllergenScreen';
