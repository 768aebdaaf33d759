import { createBodyEditor, SNAPSHOT_DELAY_MS } from './bodyEditor';
import { insertSceneBreak } from './formatting';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEditor(initialText: string) {
  const onTextChange = jest.fn();
  return { editor: createBodyEditor(initialText, onTextChange), onTextChange };
}

describe('createBodyEditor', () => {
  it('undoes the typing between two pauses as one step', () => {
    const { editor } = createEditor('');
    editor.handleTextChange('One.');
    jest.advanceTimersByTime(SNAPSHOT_DELAY_MS);
    editor.handleTextChange('One. T');
    editor.handleTextChange('One. Two.');

    editor.undo();

    expect(editor.getTextState().text).toBe('One.');
  });

  it('redoes typing that was undone before its pause', () => {
    const { editor } = createEditor('');
    editor.handleTextChange('One.');
    editor.undo();
    jest.advanceTimersByTime(SNAPSHOT_DELAY_MS);

    editor.redo();

    expect(editor.getTextState().text).toBe('One.');
  });

  it('undoes a programmatic edit without the typing before it', () => {
    const { editor } = createEditor('');
    editor.handleTextChange('Dusk.');
    editor.applyEdit(insertSceneBreak);

    editor.undo();

    expect(editor.getTextState().text).toBe('Dusk.');
  });

  it('puts the cursor at the end of the text that an undo brings back', () => {
    const { editor } = createEditor('A red door.');
    editor.handleTextChange('A  door.');

    editor.undo();

    expect(editor.getTextState().selection).toEqual({ start: 5, end: 5 });
  });

  it('reports an undo as a text change, so that it is saved', () => {
    const { editor, onTextChange } = createEditor('One.');
    editor.handleTextChange('Two.');

    editor.undo();

    expect(onTextChange).toHaveBeenLastCalledWith('One.');
  });

  it('reports no text change for an edit that only selects', () => {
    const { editor, onTextChange } = createEditor('One.');

    editor.applyEdit(({ text }) => ({ text, selection: { start: 0, end: 3 } }));

    expect(onTextChange).not.toHaveBeenCalled();
  });

  it('can undo the loading of other text', () => {
    const { editor } = createEditor('Current.');
    editor.loadText('Restored.');

    editor.undo();

    expect(editor.getTextState().text).toBe('Current.');
  });

  it('orders a selection that was dragged backwards', () => {
    const { editor } = createEditor('One.');

    editor.handleSelectionChange({ start: 3, end: 1 });

    expect(editor.getTextState().selection).toEqual({ start: 1, end: 3 });
  });
});
