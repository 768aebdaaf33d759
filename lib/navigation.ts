import { router } from 'expo-router';

/** Returns to the previous screen, or to Discover when a deep link opened the first one. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/discover');
  }
}

export function openWork(workId: string): void {
  router.push(`/work/${workId}`);
}
