import type { ClaimRequest, ProgressRequest, LibraryEntry, WorkPatch } from '@/lib/api/schema.gen';

type Queued<Kind extends string, Fields = unknown> = { kind: Kind; workId: string } & Fields;

export type AuthoringWrite =
  | Queued<'createWork', { metadata: WorkPatch; at: string }>
  | Queued<'updateWork', { changes: WorkPatch; at: string }>
  | Queued<'deleteWork', TrashedItem>
  | Queued<'restoreWork'>
  | Queued<'orderChapters', { chapterIds: string[] }>
  | Queued<'deleteChapter', TrashedItem & { chapterId: string }>
  | Queued<'restoreChapter', { chapterId: string }>;

/** What the trash shows of a deletion that the server has not received yet. */
type TrashedItem = { title: string; wordCount: number; at: string };

/** The Library's row for the work until the server lists it. It is not sent. */
type PendingEntry = { entry: LibraryEntry };

type ReadingWrite =
  | Queued<'saveProgress', Omit<ProgressRequest, 'workId'>>
  | Queued<'recordRead', PendingEntry & { chapterId: string; readAt: string }>
  | Queued<'setSaved', (PendingEntry & { isSaved: true }) | { isSaved: false }>
  | Queued<'setRating', { stars: number | null }>
  // A report about an author carries the author's id as `workId`, which only orders the queue.
  | Queued<'fileClaim', { claim: ClaimRequest; subjectName: string }>;

/** Every write is idempotent on the server, so one whose response was lost can be sent again. */
export type Write = AuthoringWrite | ReadingWrite;
export type WriteKind = Write['kind'];
export type WriteOf<Kind extends WriteKind> = Extract<Write, { kind: Kind }>;

const REPLACING_KINDS: WriteKind[] = ['saveProgress', 'setRating', 'setSaved', 'orderChapters'];
const AUTOMATIC_KINDS: WriteKind[] = ['saveProgress', 'recordRead'];
const READING_KINDS: WriteKind[] = [...AUTOMATIC_KINDS, 'setSaved', 'setRating', 'fileClaim'];

export function isReplacedBy(earlier: Write, later: Write) {
  return (
    earlier.kind === later.kind &&
    earlier.workId === later.workId &&
    REPLACING_KINDS.includes(later.kind)
  );
}

export function isAuthoringWrite(write: Write): write is AuthoringWrite {
  return !READING_KINDS.includes(write.kind);
}

/** Automatic writes follow from reading, so the user is not told about them. */
export function isAutomaticWrite(write: Write) {
  return AUTOMATIC_KINDS.includes(write.kind);
}
