import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/listRow';
import { Text } from '@/components/ui/text';
import { CACHE_BYTE_LIMIT, type DownloadedWork } from '@/lib/downloads/chapterStorage';
import { formatByteSize, formatCount } from '@/lib/format/numbers';

type StorageSummaryProps = {
  downloads: DownloadedWork[];
  cacheByteCount: number;
  onClearCache: () => void;
};

export function StorageSummary({ downloads, cacheByteCount, onClearCache }: StorageSummaryProps) {
  const downloadByteCount = downloads.reduce((total, { byteCount }) => total + byteCount, 0);

  return (
    <View className="px-5 pb-4 pt-2">
      <Card className="p-0">
        <ListRow
          title="Downloaded"
          subtitle={formatCount(downloads.length, 'story', 'stories')}
          trailing={<Text color="textSecondary">{formatByteSize(downloadByteCount)}</Text>}
          className="px-4 py-3"
        />
        <Divider />
        <ListRow
          title="Recently opened chapters"
          subtitle={`${formatByteSize(cacheByteCount)} of ${formatByteSize(CACHE_BYTE_LIMIT)}`}
          trailing={
            <Button
              label="Clear"
              accessibilityLabel="Clear recently opened chapters"
              variant="link"
              size="small"
              disabled={cacheByteCount === 0}
              onPress={onClearCache}
            />
          }
          className="py-3 pl-4 pr-2"
        />
      </Card>
    </View>
  );
}
