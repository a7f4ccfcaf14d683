export { FieldsScreen as default } from '../../src/screens/fields/FieldsScreen';
