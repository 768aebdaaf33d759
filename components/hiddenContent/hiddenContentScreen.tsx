import { Divider } from '@/components/ui/divider';
import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Text } from '@/components/ui/text';
import { useContentFilters } from '@/hooks/discovery/useContentFilters';

import { BlockedAuthorRow } from './blockedAuthorRow';
import { FilterSwitches } from './filterSwitches';

export function HiddenContentScreen() {
  const query = useContentFilters();
  return (
    <Screen header={<Header title="Hidden content" />}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(filters) => (
          <ScreenList
            data={filters.blockedAuthors}
            keyExtractor={(author) => author.id}
            // The key keeps a recycled row from inheriting another author's pending request.
            renderItem={({ item }) => <BlockedAuthorRow key={item.id} author={item} />}
            ListHeaderComponent={
              <>
                <Text color="textSecondary" className="px-5 pb-3 pt-1">
                  What you hide stays out of Discover and Search. Your Library doesn’t change.
                </Text>
                <SectionHeader title="Hide stories with" className="px-5" />
                <FilterSwitches savedFilters={filters} />
                <Divider className="my-3" />
                <SectionHeader title="Blocked authors" className="px-5" />
              </>
            }
            ListEmptyComponent={
              <Text color="textTertiary" className="px-5">
                You haven’t blocked anyone. You can block an author from their profile.
              </Text>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
