import History from 'lucide-react-native/icons/history';

import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { Text } from '@/components/ui/text';
import { LocalWorkView } from '@/components/write/localWorkView';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { PublicationRecordCard } from '@/components/write/publicationRecordCard';
import { usePublicationRecords } from '@/hooks/authoring/usePublicationRecords';
import { flattenPages } from '@/lib/api/pagination';
import type { LocalWork } from '@/lib/sync/types';

const TITLE = 'Publication history';

export function PublicationHistoryScreen({ workId }: { workId: string }) {
  return (
    <LocalWorkView workId={workId} title={TITLE} skeleton={<ListSkeleton />}>
      {(work) => (
        <Screen header={<Header title={TITLE} />}>
          {/* A draft has never been published, and may not exist on the server yet. */}
          {work.visibility === 'draft' ? <EmptyHistory /> : <RecordList work={work} />}
        </Screen>
      )}
    </LocalWorkView>
  );
}

function EmptyHistory() {
  return (
    <StateView
      icon={History}
      title="Nothing published yet."
      message="Each time you publish, a dated record of the text appears here."
    />
  );
}

function RecordList({ work }: { work: LocalWork }) {
  const query = usePublicationRecords(work.id);
  return (
    <QueryView
      query={query}
      skeleton={<ListSkeleton />}
      offlineState={<NeedsConnectionState message="Publication history needs a connection." />}
    >
      {(data) => (
        <ScreenList
          data={flattenPages(data)}
          extraData={work}
          keyExtractor={(record) => record.id}
          renderItem={({ item }) => <PublicationRecordCard record={item} work={work} />}
          onRefresh={query.refetch}
          {...getPagedListProps(query)}
          ListHeaderComponent={
            <Text variant="caption" color="textSecondary" className="px-5 pb-4">
              Each record holds a fingerprint of the text at that moment, which shows what you
              published and when.
            </Text>
          }
          ListEmptyComponent={EmptyHistory}
        />
      )}
    </QueryView>
  );
}
