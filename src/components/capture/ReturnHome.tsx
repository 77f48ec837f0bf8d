import { router, useFocusEffect } from 'expo-router';

function dismissToHome(): void {
  router.dismissTo('/');
}

/** Pops to Home. `Redirect` would stack a second copy of the tabs over the first. */
export function ReturnHome(): null {
  useFocusEffect(dismissToHome);
  return null;
}
