import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Goes back one screen, or to Home if a deep link left no screen underneath. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
