import { router } from 'expo-router';

/** Goes to the previous screen, or to the first tab when the current screen was opened by a link or a reload. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
