import debounce from 'lodash.debounce';
import { createStore } from 'zustand/vanilla';

import { createCursor, findChangedRange, type TextRange, type TextState } from './textRange';
import {
  createUndoHistory,
  recordSnapshot,
  redoSnapshot,
  undoSnapshot,
  type UndoHistory,
} from './undoHistory';

export const SNAPSHOT_DELAY_MS = 700;
const MAX_SNAPSHOT_DELAY_MS = 5_000;

type BodyEditorState = {
  /** The text and selection that were last written into the input. Typing does not update it. */
  inputState: TextState;
  /** True from a programmatic edit until the user next types or moves the cursor. */
  isInputControlled: boolean;
  /** The text at the last pause in typing, for work that is too slow for every keystroke. */
  snapshotText: string;
  canUndo: boolean;
  canRedo: boolean;
};

export type BodyEditor = ReturnType<typeof createBodyEditor>;

/**
 * Holds the text, selection and undo history of an uncontrolled input outside React state.
 * `onTextChange` receives every new text, typed or programmatic.
 */
export function createBodyEditor(initialText: string, onTextChange: (text: string) => void) {
  let text = initialText;
  let selection = createCursor(initialText.length);
  let history = createUndoHistory(initialText);

  const store = createStore<BodyEditorState>(() => ({
    inputState: { text, selection },
    isInputControlled: false,
    snapshotText: text,
    canUndo: false,
    canRedo: false,
  }));

  function setHistory(nextHistory: UndoHistory): void {
    history = nextHistory;
    store.setState({
      snapshotText: history.present,
      canUndo: history.past.length > 0,
      canRedo: history.future.length > 0,
    });
  }

  const takeSnapshot = () => setHistory(recordSnapshot(history, text));
  const scheduleSnapshot = debounce(takeSnapshot, SNAPSHOT_DELAY_MS, {
    maxWait: MAX_SNAPSHOT_DELAY_MS,
  });

  function writeToInput(state: TextState): void {
    const hasTextChanged = state.text !== text;
    ({ text, selection } = state);
    if (hasTextChanged) onTextChange(text);
    store.setState({ inputState: state, isInputControlled: true });
  }

  function stepThroughHistory(step: (history: UndoHistory) => UndoHistory): void {
    setHistory(step(recordSnapshot(history, text)));
    if (history.present === text) return;
    const { end } = findChangedRange(history.present, text);
    writeToInput({ text: history.present, selection: createCursor(end) });
  }

  /** Applies `edit` as one undo step of its own. */
  function applyEdit(edit: (state: TextState) => TextState): void {
    takeSnapshot();
    writeToInput(edit({ text, selection }));
    takeSnapshot();
  }

  return {
    store,
    applyEdit,

    getTextState: (): TextState => ({ text, selection }),

    /** Runs on every keystroke: it must not parse, count or store the text. */
    handleTextChange(typedText: string): void {
      text = typedText;
      onTextChange(typedText);
      scheduleSnapshot();
      store.setState({ isInputControlled: false, canUndo: true, canRedo: false });
    },

    handleSelectionChange({ start, end }: TextRange): void {
      // Android reports a selection that was dragged backwards with `start` after `end`.
      selection = { start: Math.min(start, end), end: Math.max(start, end) };
      store.setState({ isInputControlled: false });
    },

    /** Shows text that was replaced from outside, with the cursor at its first difference. */
    loadText(loadedText: string): void {
      if (loadedText === text) return;
      const { start } = findChangedRange(loadedText, text);
      applyEdit(() => ({ text: loadedText, selection: createCursor(start) }));
    },

    undo: () => stepThroughHistory(undoSnapshot),
    redo: () => stepThroughHistory(redoSnapshot),
    flushSnapshot: () => scheduleSnapshot.flush(),
  };
}
