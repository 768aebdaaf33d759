import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { LibraryEntry } from '@/lib/api/schema.gen';
import { formatNumber } from '@/lib/format/numbers';
import { describeProgress } from '@/lib/library/describeEntry';

/** The last-read chapter, its percent and the count of new chapters. Only the title truncates. */
export function ProgressLine({ entry, children }: { entry: LibraryEntry; children?: ReactNode }) {
  const { chapter, percent } = describeProgress(entry);
  return (
    <View className="min-h-[22px] flex-row items-center gap-2 self-stretch">
      <View className="flex-1 flex-row gap-1">
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
          {chapter}
        </Text>
        {percent && (
          <Text variant="caption" color="textSecondary" className="shrink-0">{`· ${percent}`}</Text>
        )}
      </View>
      {children}
      {entry.newChapterCount > 0 && (
        // The opaque ground keeps the badge's contrast on the continue card's tint.
        <View className="rounded-md bg-background">
          <Badge tone="accent" label={`${formatNumber(entry.newChapterCount)} new`} />
        </View>
      )}
    </View>
  );
}
