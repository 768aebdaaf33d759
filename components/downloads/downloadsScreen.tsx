import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { ErrorState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { useDownloadSettings } from '@/hooks/downloads/useDownloadSettings';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { formatByteSize } from '@/lib/format/numbers';

import { DownloadRow } from './downloadRow';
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
  // The download stays selected while its sheet closes, so the sheet's text does not change.
  const [removal, setRemoval] = useState<{ download: DownloadedWork; isOpen: boolean }>();
  const closeSheet = () => setRemoval(removal && { ...removal, isOpen: false });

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
            <DownloadRow
              download={item}
              onRemove={() => setRemoval({ download: item, isOpen: true })}
            />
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
      {removal && (
        <ConfirmSheet
          isOpen={removal.isOpen}
          onClose={closeSheet}
          title="Remove this download?"
          message={`Removing “${removal.download.title}” frees ${formatByteSize(removal.download.byteCount)}. Your place in it is kept.`}
          confirmLabel="Remove download"
          isDestructive
          onConfirm={() => {
            removeDownload(removal.download.workId);
            closeSheet();
          }}
        />
      )}
    </Screen>
  );
}
