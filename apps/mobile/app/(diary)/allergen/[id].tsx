export { AllergenProfileScreen as default } from '../../../src/screens/allergens/AllergenProfileScreen';
