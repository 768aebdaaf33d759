import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';

import { RateSheet } from '@/components/rating/rateSheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useSaveWork } from '@/hooks/library/useSaveWork';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { getEndingText } from '@/lib/reader/readerLabels';

import { ReaderText } from './readerText';

export function WorkEnding({ work }: { work: WorkDetail }) {
  const palette = useReaderPalette();
  const { isSaved, toggleSaved } = useSaveWork(work);
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  const { title, message } = getEndingText(work);
  const { stars, isAuthor } = work.viewer;

  return (
    <View className="items-center gap-1">
      <ReaderText variant="heading" className="text-center">
        {title}
      </ReaderText>
      <ReaderText tone="secondaryText" className="text-center">
        {message}
      </ReaderText>
      <View className="mt-4 w-full max-w-md flex-row gap-3">
        {!isAuthor && (
          <Button
            label={stars === null ? 'Rate' : `Rated ${stars}`}
            icon={Star}
            isIconFilled={stars !== null}
            className="flex-1"
            onPress={() => setIsRateSheetOpen(true)}
          />
        )}
        <Touchable
          onPress={() => toggleSaved()}
          className="min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-button px-3"
          style={{ backgroundColor: palette.bars }}
        >
          <Icon
            icon={Bookmark}
            size={20}
            isFilled={isSaved}
            tint={isSaved ? palette.accent : palette.text}
          />
          <ReaderText variant="bodyLarge" weight="semibold" className="shrink">
            {isSaved ? 'In Library' : 'Save'}
          </ReaderText>
        </Touchable>
      </View>
      <RateSheet work={work} isOpen={isRateSheetOpen} onClose={() => setIsRateSheetOpen(false)} />
    </View>
  );
}
