export { NotFoundScreen as default } from '../src/screens/app/NotFoundScreen';
