import BookText from 'lucide-react-native/icons/book-text';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/listRow';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { Text } from '@/components/ui/text';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useTrash } from '@/hooks/authoring/useTrash';
import type { TrashItem } from '@/lib/api/schema.gen';
import { formatDaysLeft } from '@/lib/authoring/formatDaysLeft';
import { TRASH_RETENTION_DAYS } from '@/lib/authoring/trashItems';
import { formatCount } from '@/lib/format/numbers';
import { getWorkTitle } from '@/lib/labels/work';

const RETENTION_NOTICE = `Deleted works and chapters stay here for ${TRASH_RETENTION_DAYS} days.`;

export function TrashScreen() {
  const { query, items, restoreItem } = useTrash();

  return (
    <Screen header={<Header title="Trash" />}>
      {items.length === 0 ? (
        <QueryView
          query={query}
          skeleton={<ListSkeleton />}
          offlineState={<NeedsConnectionState message="The trash needs a connection." />}
        >
          {() => <StateView icon={Trash} title="The trash is empty." message={RETENTION_NOTICE} />}
        </QueryView>
      ) : (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <TrashRow item={item} onRestore={() => restoreItem(item)} />}
          onRefresh={query.refetch}
          {...getPagedListProps(query)}
          ListHeaderComponent={
            <Text variant="caption" color="textSecondary" className="px-5 pb-2">
              {RETENTION_NOTICE}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

function TrashRow({ item, onRestore }: { item: TrashItem; onRestore(): void }) {
  const isWork = item.type === 'work';
  const title = getWorkTitle(item.title);
  const origin = isWork ? 'Whole work' : `Chapter of ${getWorkTitle(item.workTitle)}`;
  const details = `${formatCount(item.wordCount, 'word')} · ${formatDaysLeft(item.purgeAt)}`;

  return (
    <ListRow
      icon={isWork ? BookText : FileText}
      title={title}
      subtitle={`${origin}\n${details}`}
      className="pr-3"
      trailing={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          variant="link"
          size="small"
          onPress={onRestore}
        />
      }
    />
  );
}
