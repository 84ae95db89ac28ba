import { router } from 'expo-router';

/** Goes back one screen, or to Discover when a link opened the app on this one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
