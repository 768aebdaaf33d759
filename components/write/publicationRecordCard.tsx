import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentHash } from '@/hooks/authoring/usePublicationRecords';
import type { PublicationAction, PublicationRecord } from '@/lib/api/schema.gen';
import { formatDateTime } from '@/lib/format/dates';
import type { LocalWork } from '@/lib/sync/types';

const ACTION_BADGES: Record<PublicationAction, BadgeProps> = {
  publish: { label: 'Published', tone: 'success' },
  update: { label: 'Updated', tone: 'info' },
  unpublish: { label: 'Unpublished', tone: 'warning' },
  takedown: { label: 'Taken down', tone: 'danger' },
  reinstate: { label: 'Reinstated', tone: 'success' },
};

type RecordProps = {
  record: PublicationRecord;
  /** The author's current text, to compare with. A moderator has none. */
  work?: LocalWork;
};

export function PublicationRecordCard({ record, work }: RecordProps) {
  const isWorkRecord = record.chapterTitle === null;
  const isChapterPurged = !isWorkRecord && record.chapterId === null;
  return (
    <Card className="mx-5 mb-3 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...ACTION_BADGES[record.action]} />
        <Text variant="caption" color="textTertiary">
          {formatDateTime(record.at)}
        </Text>
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {isWorkRecord ? 'Whole work' : record.chapterTitle || 'Untitled chapter'}
      </Text>
      <Text variant="micro" color="textTertiary" selectable>
        {`SHA-256 ${record.contentHash.replace(/.{8}(?!$)/g, '$& ')}`}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {work && !isChapterPurged && <HashMatch record={record} work={work} />}
        {record.rightsConfirmed && (
          <Text variant="caption" color="textTertiary">
            Rights confirmed
          </Text>
        )}
      </View>
    </Card>
  );
}

function HashMatch({ record, work }: Required<RecordProps>) {
  const currentHash = useCurrentHash(work, record.chapterId);
  if (currentHash === record.contentHash) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon icon={Check} size={15} color="success" />
        <Text variant="caption" weight="semibold" color="success">
          Matches current text
        </Text>
      </View>
    );
  }

  function describeMismatch() {
    if (currentHash === undefined) return 'Comparing…';
    return currentHash === null ? 'No text here to compare' : 'Changed since';
  }
  return (
    <Text variant="caption" color="textSecondary">
      {describeMismatch()}
    </Text>
  );
}
