export { CrashScreen as ErrorBoundary } from '../src/screens/app/CrashScreen';
export { RootLayout as default } from '../src/screens/app/RootLayout';
