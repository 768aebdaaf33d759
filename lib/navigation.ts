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

export function openChapter(workId: string, chapterId: string): void {
  router.push(`/work/${workId}/chapter/${chapterId}`);
}

/** Opens the Reader at the saved position, without needing the work's chapter list. */
export function continueReading(workId: string): void {
  router.push(`/work/${workId}/continue`);
}

export function openAuthor(handle: string): void {
  router.push(`/author/${handle}`);
}
