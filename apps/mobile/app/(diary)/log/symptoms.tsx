export { SymptomFormScreen as default } from '../../../src/screens/forms/symptoms/SymptomFormScreen';
