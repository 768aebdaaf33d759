import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDraftState } from '@/hooks/authoring/useDraftSession';
import { useBodyEditor } from '@/hooks/editor/useBodyEditor';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { TextDirection } from '@/lib/text/direction';

import { BodyInput } from './bodyInput';
import { EditorToolbar } from './editorToolbar';
import { FindBar } from './findBar';
import { TitleInput } from './titleInput';

/** Below this height above the keyboard, the rows over the body would leave it only a few lines. */
const MIN_FULL_LAYOUT_HEIGHT = 460;

type WritingAreaProps = {
  session: DraftSession;
  direction: TextDirection;
  /** Shown above the title. */
  summary: ReactNode;
  /** Shown below the body, where it can appear without moving the text. */
  footer: ReactNode;
};

export function WritingArea({ session, direction, summary, footer }: WritingAreaProps) {
  const palette = useReaderPalette();
  const insets = useScreenInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const editor = useBodyEditor(session);
  const loadCount = useDraftState(session, (state) => state.loadCount);
  const bodyRef = useRef<TextInput>(null);
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const [isFinding, setIsFinding] = useState(false);

  const isKeyboardVisible = keyboardHeight > 0;
  const isShort = isKeyboardVisible && windowHeight - keyboardHeight < MIN_FULL_LAYOUT_HEIGHT;
  const isBodyOnly = isShort && !isTitleFocused;
  const focusBody = () => bodyRef.current?.focus();

  // A failed save shows in the session's status, and the session retries it.
  const saveNow = useCallback(() => void session.save().catch(() => {}), [session]);

  function handleTitleFocusChange(isFocused: boolean) {
    setIsTitleFocused(isFocused);
    if (!isFocused) saveNow();
  }

  function openFindBar() {
    editor.flushSnapshot();
    setIsFinding(true);
  }

  return (
    <>
      {!isBodyOnly && (
        <View>
          {summary}
          <TitleInput
            key={loadCount}
            session={session}
            direction={direction}
            onFocusChange={handleTitleFocusChange}
            onSubmit={focusBody}
          />
        </View>
      )}
      <BodyInput ref={bodyRef} editor={editor} direction={direction} onBlur={saveNow} />
      {!isBodyOnly && !isFinding && footer}
      <View
        style={{
          backgroundColor: palette.bars,
          paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
        }}
      >
        {isFinding ? (
          <FindBar editor={editor} onFocusBody={focusBody} onClose={() => setIsFinding(false)} />
        ) : (
          <EditorToolbar
            editor={editor}
            isKeyboardVisible={isKeyboardVisible}
            onFocusBody={focusBody}
            onFind={openFindBar}
          />
        )}
      </View>
    </>
  );
}
