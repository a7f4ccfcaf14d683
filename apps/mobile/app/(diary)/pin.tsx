export { PinScreen as default } from '../../src/screens/lock/PinScreen';
