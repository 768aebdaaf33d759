import { useState } from 'react';

import { TextInput } from '@/components/ui/textInput';
import { autoHeightStyle, getTitleInputProps } from '@/components/write/titleInputProps';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { TextDirection } from '@/lib/text/direction';
import { fonts } from '@/lib/theme/fonts';

import { getInputStyle } from './inputStyle';

// A longer title scrolls, so that it cannot push the body off a small screen.
const MAX_HEIGHT = 116;

type TitleInputProps = {
  session: DraftSession;
  direction: TextDirection;
  onFocusChange: (isFocused: boolean) => void;
  onSubmit: () => void;
};

export function TitleInput({ session, direction, onFocusChange, onSubmit }: TitleInputProps) {
  const palette = useReaderPalette();
  const [title, setTitle] = useState(() => session.getText().title);

  function handleTextChange(typedTitle: string) {
    setTitle(typedTitle);
    session.setText({ title: typedTitle });
  }

  return (
    <TextInput
      aria-label="Chapter title"
      placeholder="Chapter title"
      value={title}
      {...getTitleInputProps(handleTextChange, onSubmit)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      returnKeyType="next"
      autoComplete="off"
      keyboardAppearance={palette.statusBarStyle === 'light' ? 'dark' : 'light'}
      placeholderTextColor={palette.secondaryText}
      style={[
        getInputStyle(direction),
        autoHeightStyle,
        {
          color: palette.text,
          fontFamily: fonts.serif.semibold,
          fontSize: 26,
          lineHeight: 34,
          minHeight: 48,
          maxHeight: MAX_HEIGHT,
          paddingTop: 7,
          paddingBottom: 7,
        },
      ]}
    />
  );
}
