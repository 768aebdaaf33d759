import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Cover, type CoverWork } from '@/components/cover/cover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { openWork } from '@/lib/navigation';

type CoverRowProps = Omit<PressableProps, 'children' | 'onPress'> & {
  work: CoverWork & { author?: { displayName: string } };
  coverWidth: number;
  children: ReactNode;
};

/** A list row that opens `work`: its cover, title and author, with `children` below them. */
export function CoverRow({ work, coverWidth, className, children, ...props }: CoverRowProps) {
  const authorName = work.author?.displayName;
  return (
    <Touchable
      {...props}
      onPress={() => openWork(work.id)}
      className={cn('flex-row items-center gap-4 px-5 py-2.5', className)}
    >
      <Cover work={work} authorName={authorName} width={coverWidth} />
      <View className="flex-1 items-start gap-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {work.title}
        </Text>
        {authorName !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {authorName}
          </Text>
        )}
        {children}
      </View>
    </Touchable>
  );
}
