import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/iconButton';
import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/navigation';

/** On a tablet the chapter list beside the editor has the back button. */
export function EditorHeader({ children }: { children?: ReactNode }) {
  const palette = useReaderPalette();
  const hasSidebar = useHasSidebar();
  return (
    <View
      className={cn(
        'flex-row items-center',
        hasSidebar ? 'min-h-[72px] px-3' : 'min-h-[52px] px-1.5',
      )}
    >
      {!hasSidebar && (
        <IconButton icon={ArrowLeft} label="Back" tint={palette.text} onPress={goBack} />
      )}
      <View className="flex-1 flex-row items-center justify-end">{children}</View>
    </View>
  );
}
