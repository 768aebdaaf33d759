import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { CoverTint } from '@/components/cover/coverTint';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LibraryEntry, WorkSummary } from '@/lib/api/schema.gen';
import { describeEntry } from '@/lib/library/describeEntry';
import { continueReading, openWork } from '@/lib/navigation';

import { ProgressLine } from './progressLine';

const COVER_WIDTH = 88;
/** Any larger, and a long word no longer fits beside the cover. */
const MAX_TITLE_FONT_SCALE = 1.4;

type ContinueCardProps = { entry: LibraryEntry; work: WorkSummary; onLongPress: () => void };

export function ContinueCard({ entry, work, onLongPress }: ContinueCardProps) {
  const openProps = { onPress: () => openWork(work.id), onLongPress };
  return (
    <View className="mx-5 mb-2.5 mt-1.5 flex-row items-center gap-4 overflow-hidden rounded-card bg-card p-4">
      <CoverTint work={work} fade="right" />
      <Touchable aria-hidden tabIndex={-1} {...openProps}>
        <Cover work={work} authorName={work.author.displayName} width={COVER_WIDTH} />
      </Touchable>
      <View className="flex-1 gap-2">
        <Touchable aria-label={describeEntry(entry)} className="items-start" {...openProps}>
          <Text
            role="none"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {work.title}
          </Text>
          <ProgressLine entry={entry} />
        </Touchable>
        <Button
          label="Continue"
          size="small"
          icon={Play}
          isIconFilled
          onPress={() => continueReading(work.id)}
          className="self-start px-5"
        />
      </View>
    </View>
  );
}
