export { AllergensScreen as default } from '../../../src/screens/allergens/AllergensScreen';
