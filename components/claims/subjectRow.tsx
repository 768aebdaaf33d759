import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Cover, type CoverWork } from '@/components/cover/cover';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Author } from '@/lib/api/schema.gen';

const PICTURE_WIDTH = 44;

type SubjectRowProps = {
  title: string;
  details: (string | null | undefined)[];
  work?: CoverWork | null;
  author?: Author | null;
  trailing?: ReactNode;
};

function SubjectPicture({ work, author }: Pick<SubjectRowProps, 'work' | 'author'>) {
  if (work) return <Cover work={work} authorName={author?.displayName} width={PICTURE_WIDTH} />;
  if (author) return <Avatar name={author.displayName} seed={author.handle} size={PICTURE_WIDTH} />;
  return (
    <View className="h-[66px] w-11 items-center justify-center rounded-cover bg-border">
      <Icon icon={BookX} size={20} color="textSecondary" />
    </View>
  );
}

/** The work or the author that a report is about. */
export function SubjectRow({ title, details, work, author, trailing }: SubjectRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <SubjectPicture work={work} author={author} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full items-start">
            {details.filter(Boolean).map((detail, index) => (
              <Text key={index} variant="caption" color="textTertiary" numberOfLines={2}>
                {detail}
              </Text>
            ))}
          </View>
          {trailing}
        </View>
      </View>
    </View>
  );
}

export function SubjectRowSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className="h-[66px] w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </View>
  );
}
