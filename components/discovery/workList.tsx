import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { StateView } from '@/components/ui/stateView';
import { WorkGrid } from '@/components/work/workGrid';
import { WorkGridSkeleton } from '@/components/work/workSkeletons';
import { useWorkList, type WorkListParams } from '@/hooks/discovery/useWorkList';

type WorkListProps = {
  params: WorkListParams;
  /** Set while the filter sheet narrows the list. */
  onClearFilters?: () => void;
};

export function WorkList({ params, onClearFilters }: WorkListProps) {
  const { query, refreshList } = useWorkList(params);
  return (
    <QueryView query={query} skeleton={<WorkGridSkeleton />} requiresConnection>
      {(works) => (
        <WorkGrid
          works={works}
          onRefresh={refreshList}
          ListEmptyComponent={<EmptyWorkList onClearFilters={onClearFilters} />}
          {...getPagedListProps(query)}
        />
      )}
    </QueryView>
  );
}

function EmptyWorkList({ onClearFilters }: Pick<WorkListProps, 'onClearFilters'>) {
  if (onClearFilters) {
    return (
      <StateView
        icon={SlidersHorizontal}
        title="No stories match."
        message="Nothing here fits your filters yet."
        action={{ label: 'Clear filters', onPress: onClearFilters }}
        className="pt-20"
      />
    );
  }
  return (
    <StateView
      icon={Languages}
      title="No stories here yet."
      message="There may be more in another language."
      action={{
        label: 'Add a reading language',
        onPress: () => router.push('/settings/languages'),
      }}
      className="pt-20"
    />
  );
}
