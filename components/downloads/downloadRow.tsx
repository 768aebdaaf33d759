import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { IconButton } from '@/components/ui/iconButton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { formatByteSize, formatCount } from '@/lib/format/numbers';
import { openWork } from '@/lib/navigation';

const COVER_WIDTH = 52;

export function DownloadRow({
  download,
  onRemove,
}: {
  download: DownloadedWork;
  onRemove: () => void;
}) {
  const { workId, title, coverKey, chapterCount, byteCount, isWholeWork } = download;
  const size = `${formatCount(chapterCount, 'chapter')} · ${formatByteSize(byteCount)}`;

  return (
    <View className="flex-row items-center pr-3">
      <Touchable
        aria-label={`${title}, ${size}`}
        onPress={() => openWork(workId)}
        className="flex-1 flex-row items-center gap-4 py-2.5 pl-5"
      >
        <Cover work={{ id: workId, title, coverKey }} width={COVER_WIDTH} />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {size}
          </Text>
          {isWholeWork && (
            <Text variant="caption" color="textTertiary">
              Kept up to date
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        size={20}
        color="textSecondary"
        label={`Remove ${title}`}
        onPress={onRemove}
      />
    </View>
  );
}
