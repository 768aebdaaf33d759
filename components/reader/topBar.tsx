import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/iconButton';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { goBack } from '@/lib/navigation';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { ReaderBar } from './readerBar';
import { ReaderText } from './readerText';

export const TOP_BAR_HEIGHT = 56;

const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

type TopBarProps = { workTitle?: string; chapterTitle?: string; actions?: ReactNode };

export function TopBar({ workTitle, chapterTitle, actions }: TopBarProps) {
  const palette = useReaderPalette();

  return (
    <ReaderBar edge="top">
      <View className="flex-row items-center gap-2 px-2" style={{ minHeight: TOP_BAR_HEIGHT }}>
        <IconButton icon={ArrowLeft} label="Back" tint={palette.text} onPress={goBack} />
        <View className="flex-1 items-start">
          <ReaderText variant="caption" tone="secondaryText" className="max-w-full" {...lineProps}>
            {workTitle}
          </ReaderText>
          <ReaderText weight="semibold" className="max-w-full" {...lineProps}>
            {chapterTitle}
          </ReaderText>
        </View>
        {actions}
      </View>
    </ReaderBar>
  );
}
