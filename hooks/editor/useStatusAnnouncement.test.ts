import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { DraftStatus } from '@/lib/sync/draftBuffer';

import { ANNOUNCEMENT_DELAY_MS, useStatusAnnouncement } from './useStatusAnnouncement';

beforeEach(() => jest.useFakeTimers());

/** Starts at `synced`, holds each status for its duration, and returns what was announced. */
function collectAnnouncements(steps: [status: DraftStatus, durationMs: number][]) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook((status: DraftStatus) => useStatusAnnouncement(status, status), {
    initialProps: 'synced',
  });
  for (const [status, durationMs] of steps) {
    rerender(status);
    jest.advanceTimersByTime(durationMs);
  }
  return announce.mock.calls.flat();
}

it('announces nothing for an autosave that syncs at once', () => {
  const announcements = collectAnnouncements([
    ['saving', 5_000],
    ['saved_locally', 200],
    ['synced', ANNOUNCEMENT_DELAY_MS],
  ]);

  expect(announcements).toEqual([]);
});

it('announces each lasting change once', () => {
  const announcements = collectAnnouncements([
    ['saved_locally', ANNOUNCEMENT_DELAY_MS],
    ['saving', 1_000],
    ['saved_locally', ANNOUNCEMENT_DELAY_MS],
    ['synced', ANNOUNCEMENT_DELAY_MS],
  ]);

  expect(announcements).toEqual(['saved_locally', 'synced']);
});
