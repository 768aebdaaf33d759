import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_REGULAR_FONT_SCALE, useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { cn } from '@/lib/cn';
import { formatAverageRating, formatCount } from '@/lib/format/numbers';
import { formatReadingTime } from '@/lib/format/reading';
import { getLanguageName } from '@/lib/labels/languages';
import { COMPLETION_LABELS } from '@/lib/labels/work';
import { openAuthor } from '@/lib/navigation';
import { countCodePoints } from '@/lib/text/unicode';

const LONG_TITLE_LENGTH = 48;

export function useOverviewCoverWidth(): number {
  return useIsTablet() ? 168 : 122;
}

export const WorkOverview = memo(function WorkOverview({ work }: { work: WorkDetail }) {
  const coverWidth = useOverviewCoverWidth();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const isStacked = !isTablet && hasLargeText;
  const largeTitleVariant = isTablet ? 'title' : 'heading';
  const isTitleLong = countCodePoints(work.title) > LONG_TITLE_LENGTH;
  const { displayName, handle } = work.author;

  return (
    <View className={cn('gap-5', !isStacked && 'flex-row')}>
      <Cover work={work} authorName={displayName} width={coverWidth} />
      <View className={cn('items-start justify-center gap-1.5', !isStacked && 'flex-1')}>
        <Text
          role="heading"
          variant={isTitleLong ? 'cardTitle' : largeTitleVariant}
          maxFontSizeMultiplier={isStacked ? undefined : MAX_REGULAR_FONT_SCALE}
          className="max-w-full"
        >
          {work.title}
        </Text>
        <Touchable
          role="link"
          aria-label={`By ${displayName}`}
          onPress={() => openAuthor(handle)}
          className="-my-2.5 min-h-11 max-w-full flex-row items-center gap-2 py-2.5"
        >
          <Icon icon={User} size={16} />
          <Text weight="semibold" numberOfLines={2} className="shrink">
            {displayName}
          </Text>
        </Touchable>
        <Fact
          icon={Clock}
          text={`${COMPLETION_LABELS[work.completion]} · ${formatReadingTime(work.wordCount)}`}
        />
        <Fact icon={Languages} text={getLanguageName(work.language)} />
        {work.ratingCount === 0 ? (
          <Fact icon={Star} text={formatAverageRating(work)} />
        ) : (
          <AverageRating work={work} />
        )}
      </View>
    </View>
  );
});

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon icon={icon} size={16} />
      <Text color="textSecondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function AverageRating({ work }: { work: WorkDetail }) {
  const average = formatAverageRating(work);
  const ratingCount = formatCount(work.ratingCount, 'rating');
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon icon={Star} size={16} color="warning" isFilled />
      <Text color="textSecondary" className="shrink">
        <Text>{average}</Text>
        {` · ${ratingCount}`}
      </Text>
    </View>
  );
}
