import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/iconButton';
import { Text } from '@/components/ui/text';
import { CoverRow } from '@/components/work/coverRow';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { formatByteSize, formatCount } from '@/lib/format/numbers';

const COVER_WIDTH = 52;

type DownloadRowProps = { download: DownloadedWork; onRemove: () => void };

export function DownloadRow({ download, onRemove }: DownloadRowProps) {
  const { workId, title, coverKey, chapterCount, byteCount, isWholeWork } = download;
  const size = `${formatCount(chapterCount, 'chapter')} · ${formatByteSize(byteCount)}`;

  return (
    <View className="flex-row items-center pr-3">
      <CoverRow
        work={{ id: workId, title, coverKey }}
        coverWidth={COVER_WIDTH}
        aria-label={`${title}, ${size}`}
        className="flex-1 pr-0"
      >
        <Text variant="caption" color="textSecondary">
          {size}
        </Text>
        {isWholeWork && (
          <Text variant="caption" color="textTertiary">
            Kept up to date
          </Text>
        )}
      </CoverRow>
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
