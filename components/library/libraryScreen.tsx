import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/searchField';
import { StateView } from '@/components/ui/stateView';
import { WorkRowsSkeleton } from '@/components/work/workSkeletons';
import { useLibrary } from '@/hooks/library/useLibrary';
import type { LibraryView } from '@/lib/api/schema.gen';
import { createOptions } from '@/lib/labels/option';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';

import { LibraryEmptyState } from './libraryEmptyState';
import { LibraryList } from './libraryList';
import { LIBRARY_COVER_WIDTH } from './libraryRow';

const VIEW_OPTIONS = createOptions<LibraryView>({
  saved: 'Saved',
  new_chapters: 'New chapters',
  recent: 'Recently read',
});

const offlineState = (
  <StateView
    icon={CloudOff}
    title="You're offline."
    message="This list will load once you’re back online."
  />
);

export function LibraryScreen() {
  const [view, setView] = useState<LibraryView>('saved');
  // Null while the filter box is closed.
  const [query, setQuery] = useState<string | null>(null);
  const filter = { view, query: query ?? '' };
  const library = useLibrary(filter);

  const filterButton = (
    <IconButton
      icon={query === null ? Search : X}
      color="textSecondary"
      label={query === null ? 'Filter Library' : 'Close filter'}
      onPress={() => setQuery(query === null ? '' : null)}
    />
  );

  const header = (
    <Header variant="large" title="Library" actions={filterButton}>
      {query !== null && (
        <SearchField
          label="Filter by title or author"
          autoFocus
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          className="mx-5 my-1"
        />
      )}
      <ChipRow className="py-1">
        {VIEW_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === view}
            onPress={() => setView(value)}
          />
        ))}
      </ChipRow>
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView
        query={library}
        offlineState={offlineState}
        skeleton={<WorkRowsSkeleton coverWidth={LIBRARY_COVER_WIDTH} />}
      >
        {(entries) =>
          entries.length === 0 ? (
            <LibraryEmptyState
              filter={filter}
              onClearQuery={() => setQuery('')}
              onShowSaved={() => setView('saved')}
            />
          ) : (
            <LibraryList
              key={view}
              entries={entries}
              hasContinueCard={view === 'saved' && filter.query === ''}
              onRefresh={library.refetch}
              {...getPagedListProps(library.pagedQuery)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
