import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { WorkRowsSkeleton } from '@/components/work/workSkeletons';
import type { AuthorSummary } from '@/lib/api/schema.gen';

const AVATAR_SIZE = 84;

type ProfileHeaderProps = { author: AuthorSummary; children?: ReactNode };

/** An author's public details, then `children`, then the heading of their works. */
export function ProfileHeader({ author, children }: ProfileHeaderProps) {
  return (
    <View className="gap-3 px-5">
      <View className="items-center">
        <Avatar name={author.displayName} seed={author.handle} size={AVATAR_SIZE} />
        <Text variant="heading" className="mt-3 max-w-full text-center">
          {author.displayName}
        </Text>
        <Text color="textSecondary" className="max-w-full text-center">
          @{author.handle}
        </Text>
        {author.bio !== '' && (
          <Text color="textSecondary" className="mt-2 max-w-md text-center">
            {author.bio}
          </Text>
        )}
      </View>
      {children}
      <SectionHeader title="Published works" className="-mb-2" />
    </View>
  );
}

export function ProfileSkeleton() {
  return (
    <>
      <View className="items-center gap-3 pb-14">
        <Skeleton className="rounded-full" style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }} />
        <Skeleton className="h-6 w-40" />
        <Skeleton className="h-4 w-28" />
        <Skeleton className="h-4 w-56" />
      </View>
      <WorkRowsSkeleton />
    </>
  );
}
