/** Whole-text snapshots, oldest first in `past` and nearest last in `future`. */
export type UndoHistory = { past: string[]; present: string; future: string[] };

export const MAX_SNAPSHOT_COUNT = 200;

/** About 20 MB of UTF-16, which holds 20 snapshots of a chapter of the maximum length. */
export const MAX_TOTAL_SNAPSHOT_LENGTH = 10_000_000;

export function createUndoHistory(text: string): UndoHistory {
  return { past: [], present: text, future: [] };
}

function dropOldestSnapshots(snapshots: string[]): string[] {
  const kept = snapshots.slice(-MAX_SNAPSHOT_COUNT);
  let totalLength = kept.reduce((sum, snapshot) => sum + snapshot.length, 0);
  while (totalLength > MAX_TOTAL_SNAPSHOT_LENGTH && kept.length > 1) {
    totalLength -= kept.shift()?.length ?? 0;
  }
  return kept;
}

export function recordSnapshot(history: UndoHistory, text: string): UndoHistory {
  if (text === history.present) return history;
  return {
    past: dropOldestSnapshots([...history.past, history.present]),
    present: text,
    future: [],
  };
}

export function undoSnapshot(history: UndoHistory): UndoHistory {
  const previous = history.past.at(-1);
  if (previous === undefined) return history;
  return {
    past: history.past.slice(0, -1),
    present: previous,
    future: [...history.future, history.present],
  };
}

export function redoSnapshot(history: UndoHistory): UndoHistory {
  const next = history.future.at(-1);
  if (next === undefined) return history;
  return {
    past: [...history.past, history.present],
    present: next,
    future: history.future.slice(0, -1),
  };
}
