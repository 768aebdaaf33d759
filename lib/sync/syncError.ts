import { UserFacingError } from '@/lib/api/errors';
import { formatNumber } from '@/lib/format/numbers';
import { MAX_CHAPTER_COUNT } from '@/lib/text/limits';

const MESSAGES = {
  conflict: 'A chapter changed on another device. Open it and choose which text to keep.',
  offline: 'You’re offline. This needs a connection.',
  not_synced: 'A chapter hasn’t synced yet. Open it to see why, then try again.',
  skipped_writes:
    'An earlier change on this device can’t be synced. See the Write tab, then try again.',
  too_many_chapters: `A work can have up to ${formatNumber(MAX_CHAPTER_COUNT)} chapters.`,
  unreadable: 'This chapter has unsynced changes that this device can’t read.',
  work_missing: 'This work is no longer here. Look for it in the trash.',
};

export class SyncError extends UserFacingError {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
  }
}
