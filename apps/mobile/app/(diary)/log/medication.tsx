export { MedicationFormScreen as default } from '../../../src/screens/forms/medication/MedicationFormScreen';
