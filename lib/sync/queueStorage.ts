import type { AccountStorage } from '@/lib/storage/accountStorage';
import type { Write } from '@/lib/sync/writes';

const ENTRY_PREFIX = 'queue/';
/** A marker says that a later write was sent to a work while an entry was skipped. */
const MARKER_PREFIX = 'queueSkip/';

export type QueueEntry = { sequence: number; write: Write };

/** The key holds all of a marker's data, so a marker is never unreadable itself. */
const formatMarkerKey = (sequence: number, workId: string) =>
  `${MARKER_PREFIX}${sequence}/${workId}`;
const parseSequence = (key: string) => Number(key.split('/')[1]);

function isEntry(value: Partial<QueueEntry> | null, sequence: number): value is QueueEntry {
  return value?.sequence === sequence && typeof value.write?.workId === 'string';
}

/** The write queue's entries in AsyncStorage, one key each. */
export function createQueueStorage(storage: AccountStorage) {
  let markerKeys = new Set<string>();

  /** Returns null for an entry that is unreadable, or that could undo a later write to its work. */
  async function readSendableEntry(sequence: number) {
    const value = await storage.read<QueueEntry>(ENTRY_PREFIX + sequence).catch(() => null);
    if (!isEntry(value, sequence)) return null;
    return markerKeys.has(formatMarkerKey(sequence, value.write.workId)) ? null : value;
  }

  return {
    async readEntries() {
      const [entryKeys, storedMarkerKeys] = await Promise.all([
        storage.listKeys(ENTRY_PREFIX),
        storage.listKeys(MARKER_PREFIX),
      ]);
      markerKeys = new Set(storedMarkerKeys);
      const sequences = entryKeys.map(parseSequence).sort((first, second) => first - second);
      const entries = await Promise.all(sequences.map(readSendableEntry));
      return {
        entries: entries.filter((entry) => entry !== null),
        skippedSequences: sequences.filter((_, index) => entries[index] === null),
        // A new entry must not take the sequence of a skipped entry or of a leftover marker.
        lastSequence: Math.max(sequences.at(-1) ?? 0, ...storedMarkerKeys.map(parseSequence)),
      };
    },

    writeEntry: (entry: QueueEntry) => storage.write(ENTRY_PREFIX + entry.sequence, entry),

    async removeEntry(sequence: number) {
      await storage.remove(ENTRY_PREFIX + sequence);
      for (const key of markerKeys) {
        if (parseSequence(key) !== sequence) continue;
        await storage.remove(key);
        markerKeys.delete(key);
      }
    },

    /** Call it before sending a write to `workId` that is later than entry `skippedSequence`. */
    async markLaterWrite(skippedSequence: number, workId: string) {
      const key = formatMarkerKey(skippedSequence, workId);
      if (markerKeys.has(key)) return;
      await storage.write(key, true);
      markerKeys.add(key);
    },
  };
}
