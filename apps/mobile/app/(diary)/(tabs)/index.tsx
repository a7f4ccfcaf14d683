export { DayScreen as default } from '../../../src/screens/day/DayScreen';
