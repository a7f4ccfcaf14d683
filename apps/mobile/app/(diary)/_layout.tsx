export { CrashScreen as ErrorBoundary } from '../../src/screens/app/CrashScreen';
export { DiaryLayout as default } from '../../src/screens/app/DiaryLayout';

export const unstable_settings = { anchor: '(tabs)' };
