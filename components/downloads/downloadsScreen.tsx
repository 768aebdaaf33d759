import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { ErrorState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { useDownloadSettings } from '@/hooks/downloads/useDownloadSettings';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';

import { DownloadRow } from './downloadRow';
import { RemoveDownloadSheet } from './removeDownloadSheet';
import { StorageSummary } from './storageSummary';

const emptyState = (
  <StateView
    icon={Download}
    title="No downloads yet"
    message="Tap Download on a story to read it without a connection."
    action={{ label: 'Open Library', onPress: () => router.navigate('/library') }}
  />
);

export function DownloadsScreen() {
  const downloads = useDownloads();
  const { query, clearCache, removeDownload } = useDownloadSettings();
  const [selectedDownload, setSelectedDownload] = useState<DownloadedWork | null>(null);

  return (
    <Screen header={<Header title="Downloads" />}>
      {query.isPending && <ListSkeleton />}
      {query.isLoadingError && (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
      {query.data !== undefined && (
        <ScreenList
          data={downloads}
          keyExtractor={({ workId }) => workId}
          renderItem={({ item }) => (
            <DownloadRow download={item} onRemove={() => setSelectedDownload(item)} />
          )}
          ListHeaderComponent={
            <StorageSummary
              downloads={downloads}
              cacheByteCount={query.data}
              onClearCache={clearCache}
            />
          }
          ListEmptyComponent={emptyState}
        />
      )}
      <RemoveDownloadSheet
        workTitle={selectedDownload?.title ?? ''}
        isOpen={selectedDownload !== null}
        onRemove={() => selectedDownload && removeDownload(selectedDownload.workId)}
        onClose={() => setSelectedDownload(null)}
      />
    </Screen>
  );
}
