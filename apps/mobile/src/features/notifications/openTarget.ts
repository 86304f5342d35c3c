import { router } from 'expo-router';

/** Follows a notification's link, which may only lead to a screen of this app. */
export function openTarget(target: string) {
  if (/^\/(?![/\\])/.test(target)) router.navigate(target);
}
