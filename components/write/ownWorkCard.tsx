import { router } from 'expo-router';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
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
  const openWork = () => router.navigate(`/write/${work.id}`);
  const hasSyncBadge = !work.takedown || work.syncStatus !== 'synced';

  return (
    // The whole card is a touch target. Screen readers skip it, or it would hide the Appeal button.
    <Touchable
      accessible={false}
      role={undefined}
      tabIndex={-1}
      onPress={openWork}
      className="mx-5 mb-3 flex-row items-center gap-4 rounded-card bg-card p-3.5"
    >
      <Cover work={work} authorName={authorName} width={OWN_WORK_COVER_WIDTH} />
      <View className="flex-1">
        <Touchable onPress={openWork} className="min-h-11 items-start gap-1.5">
          <Text variant="cardTitle" numberOfLines={3}>
            {getWorkTitle(work.title)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {`${formatCount(work.chapterCount, 'chapter')} · ${formatCount(work.wordCount, 'word')}`}
          </Text>
        </Touchable>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <View accessible className="shrink flex-row flex-wrap gap-1.5 py-1.5">
            <VisibilityBadge visibility={work.visibility} />
            {hasSyncBadge && <SyncBadge status={work.syncStatus} isSubdued />}
          </View>
          {work.takedown && <AppealLink takedown={work.takedown} />}
        </View>
      </View>
    </Touchable>
  );
}
