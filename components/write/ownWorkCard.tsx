import { router } from 'expo-router';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { AppealLink } from '@/components/write/appealLink';
import { SyncBadge } from '@/components/write/syncBadge';
import { VisibilityBadge } from '@/components/write/visibilityBadge';
import { formatCount } from '@/lib/format/numbers';
import { getWorkTitle } from '@/lib/labels/work';
import type { LocalWork } from '@/lib/sync/types';

export const OWN_WORK_COVER_WIDTH = 68;

export function OwnWorkCard({ work, authorName }: { work: LocalWork; authorName: string }) {
  return (
    <Card className="mx-5 mb-3 p-0">
      <Touchable
        onPress={() => router.push(`/write/${work.id}`)}
        className="flex-row items-center gap-4 p-3.5"
      >
        <Cover work={work} authorName={authorName} width={OWN_WORK_COVER_WIDTH} />
        <View className="flex-1 items-start gap-1.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {getWorkTitle(work.title)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {`${formatCount(work.chapterCount, 'chapter')} · ${formatCount(work.wordCount, 'word')}`}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <VisibilityBadge visibility={work.visibility} />
            <SyncBadge status={work.syncStatus} isSubdued />
          </View>
        </View>
      </Touchable>
      {work.takedown && (
        <View className="border-t border-border px-3.5">
          <AppealLink takedown={work.takedown} />
        </View>
      )}
    </Card>
  );
}
