export { DiaryLayout as default } from '../../src/screens/app/DiaryLayout';

export const unstable_settings = { anchor: '(tabs)' };
