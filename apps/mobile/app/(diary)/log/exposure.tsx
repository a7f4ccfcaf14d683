export { ExposureFormScreen as default } from '../../../src/screens/forms/exposure/ExposureFormScreen';
