import Asterisk from 'lucide-react-native/icons/asterisk';
import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo from 'lucide-react-native/icons/undo-2';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { ProseColumn } from '@/components/prose/proseColumn';
import { IconButton } from '@/components/ui/iconButton';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { BodyEditor } from '@/lib/editor/bodyEditor';
import { insertSceneBreak, toggleEmphasis } from '@/lib/editor/formatting';
import type { TextState } from '@/lib/editor/textRange';

type EditorToolbarProps = {
  editor: BodyEditor;
  isKeyboardVisible: boolean;
  onFocusBody: () => void;
  onFind: () => void;
};

export function EditorToolbar({
  editor,
  isKeyboardVisible,
  onFocusBody,
  onFind,
}: EditorToolbarProps) {
  const palette = useReaderPalette();
  const canUndo = useStore(editor.store, (state) => state.canUndo);
  const canRedo = useStore(editor.store, (state) => state.canRedo);
  const iconProps = { tint: palette.text, size: 20 };

  function applyFormat(edit: (state: TextState) => TextState) {
    editor.applyEdit(edit);
    onFocusBody();
  }

  return (
    <ProseColumn className="px-1.5 py-0.5">
      <View role="toolbar" aria-label="Formatting" className="flex-row items-center">
        <IconButton
          {...iconProps}
          icon={Italic}
          label="Italic"
          onPress={() => applyFormat((state) => toggleEmphasis(state, 'italic'))}
        />
        <IconButton
          {...iconProps}
          icon={Bold}
          label="Bold"
          onPress={() => applyFormat((state) => toggleEmphasis(state, 'bold'))}
        />
        <IconButton
          {...iconProps}
          icon={Asterisk}
          label="Scene break"
          onPress={() => applyFormat(insertSceneBreak)}
        />
        <IconButton
          {...iconProps}
          icon={Undo}
          label="Undo"
          disabled={!canUndo}
          onPress={editor.undo}
        />
        <IconButton
          {...iconProps}
          icon={Redo}
          label="Redo"
          disabled={!canRedo}
          onPress={editor.redo}
        />
        <IconButton {...iconProps} icon={Search} label="Find and replace" onPress={onFind} />
        {isKeyboardVisible && (
          <IconButton
            icon={KeyboardOff}
            size={20}
            tint={palette.secondaryText}
            label="Hide keyboard"
            className="ml-auto"
            onPress={Keyboard.dismiss}
          />
        )}
      </View>
    </ProseColumn>
  );
}
