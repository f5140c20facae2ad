import { router } from 'expo-router';

/** Goes back, or to the start if a deep link or a reload left no screen behind this one. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
