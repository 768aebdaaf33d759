import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { ScreenList } from '@/components/ui/screenList';
import { WorkRow } from '@/components/work/workRow';
import { WorkRowsSkeleton } from '@/components/work/workSkeletons';
import { useSearchResults, type SearchParams } from '@/hooks/search/useSearchResults';

import { AuthorRow, AuthorRowsSkeleton } from './authorRow';
import { SearchState } from './searchState';

type SearchResultsProps = { params: SearchParams; onClearCategory: () => void };

export function SearchResults({ params, onClearCategory }: SearchResultsProps) {
  const query = useSearchResults(params);
  const skeleton = params.type === 'works' ? <WorkRowsSkeleton /> : <AuthorRowsSkeleton />;

  return (
    <QueryView query={query} skeleton={skeleton} requiresConnection>
      {(results) =>
        results.length === 0 ? (
          <NoResults params={params} onClearCategory={onClearCategory} />
        ) : (
          <ScreenList
            data={results}
            keyExtractor={(result) => result.id}
            renderItem={({ item }) =>
              'title' in item ? <WorkRow work={item} /> : <AuthorRow author={item} />
            }
            onRefresh={query.refetch}
            {...getPagedListProps(query)}
          />
        )
      }
    </QueryView>
  );
}

function NoResults({ params, onClearCategory }: SearchResultsProps) {
  const action = params.category
    ? { label: 'Search all categories', onPress: onClearCategory }
    : { label: 'Add a reading language', onPress: () => router.push('/settings/languages') };
  return (
    <SearchState
      icon={SearchX}
      title={params.type === 'works' ? 'No stories found.' : 'No authors found.'}
      message={`Nothing in your reading languages matches “${params.q}”.`}
      action={action}
    />
  );
}
