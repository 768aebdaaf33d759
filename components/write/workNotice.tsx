import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { AppealLink } from '@/components/write/appealLink';
import { SyncBadge } from '@/components/write/syncBadge';
import { VisibilityBadge } from '@/components/write/visibilityBadge';
import type { LocalWork } from '@/lib/sync/types';

function describeVisibility({ visibility, chapters }: LocalWork) {
  if (visibility === 'taken_down') {
    return 'Readers can’t see this work. You can still edit and export it.';
  }
  if (visibility === 'unpublished')
    return 'Readers can’t see this work until you publish it again.';
  return chapters.some(({ published }) => published)
    ? 'Changes to these details reach readers as you make them.'
    : 'Readers will see this work once a chapter is published.';
}

/** Says who can see a work that has been published before. */
export function WorkNotice({ work }: { work: LocalWork }) {
  if (work.visibility === 'draft') return null;
  return (
    <Card className={work.takedown ? 'px-3.5 pb-0 pt-3' : 'px-3.5 py-3'}>
      <View className="flex-row flex-wrap gap-1.5 pb-2">
        <VisibilityBadge visibility={work.visibility} />
        <SyncBadge status={work.syncStatus} isSubdued />
      </View>
      <Text variant="caption" color="textSecondary">
        {describeVisibility(work)}
      </Text>
      {work.takedown && <AppealLink takedown={work.takedown} />}
    </Card>
  );
}
