import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { IconButton } from '@/components/ui/iconButton';
import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { formatPercent } from '@/lib/format/numbers';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { SPEECH_RATES } from '@/lib/reader/preferences';

import { ReaderBar } from './readerBar';
import { ReaderText } from './readerText';

type ReadAloudBarProps = { context: ChapterContext; percent: number; onStop: () => void };

export function ReadAloudBar({ context, percent, onStop }: ReadAloudBarProps) {
  const palette = useReaderPalette();
  const { preferences, updatePreferences } = useReaderPreferences();
  const nextRate = SPEECH_RATES.find((rate) => rate > preferences.speechRate) ?? SPEECH_RATES[0];

  return (
    <ReaderBar edge="bottom">
      <ProseColumn className="flex-row items-center gap-3 py-3">
        <IconButton
          icon={Square}
          isFilled
          size={15}
          color="onAccent"
          label="Stop reading aloud"
          className="bg-accentFill"
          onPress={onStop}
        />
        <View className="flex-1 items-start">
          <ReaderText weight="semibold">Reading aloud</ReaderText>
          <ReaderText
            variant="caption"
            tone="secondaryText"
            numberOfLines={1}
            className="max-w-full"
          >
            {`${formatPercent(percent)} · ${context.displayTitle}`}
          </ReaderText>
        </View>
        <Touchable
          aria-label={`Speed ${preferences.speechRate}×`}
          accessibilityHint={`Changes the speed to ${nextRate}×`}
          onPress={() => updatePreferences({ speechRate: nextRate })}
          className="min-h-11 min-w-16 items-center justify-center rounded-field border px-2"
          style={{ borderColor: palette.divider }}
        >
          <ReaderText weight="semibold">{`${preferences.speechRate}×`}</ReaderText>
        </Touchable>
      </ProseColumn>
    </ReaderBar>
  );
}
