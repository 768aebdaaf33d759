import {
  createUndoHistory,
  MAX_SNAPSHOT_COUNT,
  MAX_TOTAL_SNAPSHOT_LENGTH,
  recordSnapshot,
  redoSnapshot,
  undoSnapshot,
} from './undoHistory';

const recordAll = (texts: string[]) => texts.reduce(recordSnapshot, createUndoHistory(''));

describe('undo history', () => {
  it('redoes what it undid', () => {
    const history = recordAll(['a', 'ab']);

    expect(redoSnapshot(undoSnapshot(history))).toEqual(history);
  });

  it('discards the redo steps on a new edit', () => {
    const history = undoSnapshot(recordAll(['a', 'ab']));

    expect(recordSnapshot(history, 'ac')).toEqual({ past: ['', 'a'], present: 'ac', future: [] });
  });

  it('records no step for unchanged text', () => {
    expect(recordAll(['a', 'a']).past).toEqual(['']);
  });

  it('keeps at most MAX_SNAPSHOT_COUNT steps', () => {
    const texts = Array.from({ length: MAX_SNAPSHOT_COUNT + 5 }, (_, index) => `${index}`);

    expect(recordAll(texts).past).toEqual(texts.slice(4, -1));
  });

  it('drops the oldest snapshots past MAX_TOTAL_SNAPSHOT_LENGTH', () => {
    const texts = ['a', 'b', 'c', 'd'].map((letter) =>
      letter.repeat(MAX_TOTAL_SNAPSHOT_LENGTH / 2),
    );

    expect(recordAll(texts).past.map((text) => text[0])).toEqual(['b', 'c']);
  });
});
