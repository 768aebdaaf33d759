import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progressBar';
import { CoverRow } from '@/components/work/coverRow';
import type { LibraryEntry, WorkSummary } from '@/lib/api/schema.gen';
import { describeEntry } from '@/lib/library/describeEntry';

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
    <CoverRow
      work={work}
      coverWidth={LIBRARY_COVER_WIDTH}
      aria-label={describeEntry(entry, isDownloaded)}
      onLongPress={onLongPress}
    >
      <ProgressLine entry={entry}>
        {isDownloaded && <Icon icon={CircleCheck} size={16} color="success" />}
      </ProgressLine>
      <View aria-hidden className="self-stretch">
        <ProgressBar label="Chapter progress" percent={entry.progress?.offsetPct ?? 0} />
      </View>
    </CoverRow>
  );
}
