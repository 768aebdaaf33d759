import { memo, useState, type Ref } from 'react';
import { useWindowDimensions, type TextInput as NativeTextInput } from 'react-native';
import { useStore } from 'zustand';

import { TextInput } from '@/components/ui/textInput';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import type { BodyEditor } from '@/lib/editor/bodyEditor';
import { getProseTextStyle } from '@/lib/reader/proseStyle';
import type { TextDirection } from '@/lib/text/direction';

import { getInputStyle } from './inputStyle';

type BodyInputProps = {
  editor: BodyEditor;
  direction: TextDirection;
  onBlur: () => void;
  ref: Ref<NativeTextInput>;
};

/**
 * The chapter body. It is uncontrolled while the user types, so that no keystroke sends the whole
 * chapter back to the native view, and controlled only to deliver a programmatic edit. It scrolls
 * by itself, which lets the platform keep the cursor visible.
 */
export const BodyInput = memo(function BodyInput({
  editor,
  direction,
  onBlur,
  ref,
}: BodyInputProps) {
  const { preferences } = useReaderPreferences();
  const palette = useReaderPalette();
  const { fontScale } = useWindowDimensions();
  const inputState = useStore(editor.store, (state) => state.inputState);
  const isControlled = useStore(editor.store, (state) => state.isInputControlled);
  const textStyle = getProseTextStyle(preferences);

  // When a text attribute changes, React Native resets the native view to the text in its props.
  // That text is stale after typing, so the same render has to carry the current text.
  const styleKey = JSON.stringify([textStyle, direction, fontScale]);
  const [rendered, setRendered] = useState({ styleKey, inputState, text: inputState.text });
  if (rendered.styleKey !== styleKey || rendered.inputState !== inputState) {
    setRendered({ styleKey, inputState, text: editor.getTextState().text });
  }

  return (
    <TextInput
      ref={ref}
      aria-label="Chapter text"
      placeholder="Start writing…"
      multiline
      {...(isControlled
        ? { value: rendered.text, selection: inputState.selection }
        : { defaultValue: rendered.text })}
      onChangeText={editor.handleTextChange}
      onSelectionChange={(event) => editor.handleSelectionChange(event.nativeEvent.selection)}
      onBlur={onBlur}
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={preferences.theme === 'dark' ? 'dark' : 'light'}
      placeholderTextColor={palette.secondaryText}
      style={[
        textStyle,
        getInputStyle(direction),
        { flex: 1, textAlignVertical: 'top', paddingTop: 4, paddingBottom: 16 },
      ]}
    />
  );
});
