import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progressBar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LibraryEntry, WorkSummary } from '@/lib/api/schema.gen';
import { describeEntry } from '@/lib/library/describeEntry';
import { openWork } from '@/lib/navigation';

import { ProgressLine } from './progressLine';

export const LIBRARY_COVER_WIDTH = 64;

type LibraryRowProps = {
  entry: LibraryEntry;
  work: WorkSummary;
  isDownloaded: boolean;
  onLongPress: () => void;
};

export function LibraryRow({ entry, work, isDownloaded, onLongPress }: LibraryRowProps) {
  return (
    <Touchable
      aria-label={describeEntry(entry, isDownloaded)}
      onPress={() => openWork(work.id)}
      onLongPress={onLongPress}
      className="flex-row items-center gap-4 px-5 py-2.5"
    >
      <Cover work={work} authorName={work.author.displayName} width={LIBRARY_COVER_WIDTH} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="cardTitle" numberOfLines={2}>
          {work.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {work.author.displayName}
        </Text>
        <ProgressLine entry={entry}>
          {isDownloaded && <Icon icon={CircleCheck} size={16} color="success" />}
        </ProgressLine>
        <View aria-hidden className="mt-1 self-stretch">
          <ProgressBar label="Chapter progress" percent={entry.progress?.offsetPct ?? 0} />
        </View>
      </View>
    </Touchable>
  );
}
