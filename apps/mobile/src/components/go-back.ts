import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a deep link has no history, and goes to Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
