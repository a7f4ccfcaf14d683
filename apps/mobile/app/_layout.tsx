export { RootLayout as default } from '../src/screens/app/RootLayout';
