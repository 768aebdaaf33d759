import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { AuthorSummary } from '@/lib/api/schema.gen';
import { openAuthor } from '@/lib/navigation';

const AVATAR_SIZE = 56;
const SKELETON_ROW_COUNT = 8;
const ROW_CLASS_NAME = 'flex-row items-center gap-4 px-5 py-3';

export function AuthorRow({ author }: { author: AuthorSummary }) {
  return (
    <Touchable
      aria-label={`${author.displayName}, @${author.handle}`}
      accessibilityHint={author.bio}
      onPress={() => openAuthor(author.handle)}
      className={ROW_CLASS_NAME}
    >
      <Avatar name={author.displayName} seed={author.handle} size={AVATAR_SIZE} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="cardTitle" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          @{author.handle}
        </Text>
        {author.bio !== '' && (
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {author.bio}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function AuthorRowsSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <View key={index} className={ROW_CLASS_NAME}>
      <Skeleton className="rounded-full" style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-4/5" />
      </View>
    </View>
  ));
}
