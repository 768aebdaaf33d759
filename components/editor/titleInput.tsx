import { useState } from 'react';

import { TextInput } from '@/components/ui/textInput';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { TextDirection } from '@/lib/text/direction';
import { fonts } from '@/lib/theme/fonts';

import { getInputStyle } from './inputStyle';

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
      onChangeText={handleTextChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      onSubmitEditing={onSubmit}
      returnKeyType="next"
      submitBehavior="submit"
      autoComplete="off"
      keyboardAppearance={palette.statusBarStyle === 'light' ? 'dark' : 'light'}
      placeholderTextColor={palette.secondaryText}
      style={[
        getInputStyle(direction),
        {
          color: palette.text,
          fontFamily: fonts.serif.semibold,
          fontSize: 26,
          minHeight: 48,
          paddingVertical: 4,
        },
      ]}
    />
  );
}
