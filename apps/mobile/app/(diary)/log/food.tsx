export { FoodFormScreen as default } from '../../../src/screens/forms/food/FoodFormScreen';
