import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';

import { Badge } from '@/components/ui/badge';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/listRow';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useVersions } from '@/hooks/versions/useVersions';
import { flattenPages } from '@/lib/api/pagination';
import type { ChapterVersionSummary } from '@/lib/api/schema.gen';
import { formatCount } from '@/lib/format/numbers';
import { goBack } from '@/lib/navigation';

import { formatVersionTime, VERSION_BADGES } from './versionLabels';

export function VersionHistoryScreen({ workId, chapterId }: { workId: string; chapterId: string }) {
  const query = useVersions(chapterId);
  const versions = flattenPages(query.data);

  const renderVersion = ({ item: version }: { item: ChapterVersionSummary }) => (
    <ListRow
      title={formatVersionTime(version)}
      subtitle={formatCount(version.wordCount, 'word')}
      trailing={<Badge {...VERSION_BADGES[version.reason]} />}
      hasChevron
      className="gap-2"
      onPress={() => router.push(`/write/${workId}/chapter/${chapterId}/versions/${version.id}`)}
    />
  );

  return (
    <Screen header={<Header title="Version history" />}>
      <QueryView
        query={query}
        skeleton={<ListSkeleton />}
        offlineState={
          <NeedsConnectionState message="Version history needs a connection. You can keep writing without one." />
        }
      >
        {() =>
          versions.length === 0 ? (
            <StateView
              icon={History}
              title="No earlier versions yet"
              message="Talewick keeps a copy as you write, each time you publish, and before any big cut."
              action={{ label: 'Keep writing', onPress: goBack }}
            />
          ) : (
            <ScreenList
              data={versions}
              keyExtractor={({ id }) => id}
              renderItem={renderVersion}
              onRefresh={query.refetch}
              {...getPagedListProps(query)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
