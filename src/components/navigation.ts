import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Closes the screens above the run screen, or replaces the current screen if the run screen is not open. */
export function returnToRun(): void {
  router.dismissTo('/run');
}
