import type { TextInputProps, TextStyle } from 'react-native';

// Two whole lines still fit the input's maximum height at this scale.
const MAX_TITLE_FONT_SCALE = 1.5;

/** A native multiline input grows with its text by default; a browser's needs this property. */
export const autoHeightStyle = { fieldSizing: 'content' } as TextStyle;

/** The props of an input that wraps a long title, but stores no line break. */
export function getTitleInputProps(onChangeTitle: (title: string) => void, onSubmit: () => void) {
  return {
    multiline: true,
    maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE,
    submitBehavior: 'submit',
    onSubmitEditing: onSubmit,
    // A paste, and some Android keyboards' Enter key, deliver line breaks as text.
    onChangeText(text) {
      const lines = text.split(/[\r\n]+/);
      onChangeTitle(lines.filter((line) => line !== '').join(' '));
      if (lines.length > 1) onSubmit();
    },
  } satisfies TextInputProps;
}
