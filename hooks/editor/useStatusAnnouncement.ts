import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { DraftStatus } from '@/lib/sync/draftBuffer';

/** Longer than an ordinary push, so that an autosave that syncs at once announces nothing. */
export const ANNOUNCEMENT_DELAY_MS = 3_000;

/** Tells a screen reader `label` once `status` has lasted and differs from the last one announced. */
export function useStatusAnnouncement(status: DraftStatus, label: string) {
  const announcedStatus = useRef(status);

  useEffect(() => {
    if (status === 'saving' || status === announcedStatus.current) return;
    const timer = setTimeout(() => {
      announcedStatus.current = status;
      AccessibilityInfo.announceForAccessibility(label);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, label]);
}
