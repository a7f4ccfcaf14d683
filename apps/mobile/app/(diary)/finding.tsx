export { FindingScreen as default } from '../../src/screens/finding/FindingScreen';
