import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import type { WorkListFilters } from '@/hooks/discovery/useWorkList';
import type { Category, WorkListOrder } from '@/lib/api/schema.gen';
import { createOptions } from '@/lib/labels/option';
import { useIsOnline } from '@/providers/connectivity';
import { useCurrentUser } from '@/providers/sessionProvider';

import { CategoryChips } from './categoryChips';
import { FilterSheet } from './filterSheet';
import { WorkList } from './workList';

const LIST_OPTIONS = createOptions<WorkListOrder>({ new: 'New', updated: 'Recently updated' });

export function DiscoverScreen() {
  const isOnline = useIsOnline();
  const { readingLanguages } = useCurrentUser();
  const [list, setList] = useState<WorkListOrder>('new');
  const [category, setCategory] = useState<Category>();
  const [chosenFilters, setChosenFilters] = useState<WorkListFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  // The chosen language may since have been removed in Settings.
  const lang = readingLanguages.find((language) => language === chosenFilters.lang);
  const filters = { ...chosenFilters, lang };
  const isFiltered = filters.lang !== undefined || filters.completion !== undefined;
  const params = { list, category, ...filters };

  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={isFiltered ? 'Filters, on' : 'Filters'}
      color={isFiltered ? 'accent' : 'textSecondary'}
      className={isFiltered ? 'bg-accent/15' : undefined}
      onPress={() => setIsFilterSheetOpen(true)}
    />
  );

  const header = (
    <Header variant="large" title="Discover" actions={isOnline && filterButton}>
      {isOnline && (
        <>
          <CategoryChips value={category} onChange={setCategory} />
          <UnderlineTabs options={LIST_OPTIONS} value={list} onChange={setList} className="mt-1" />
        </>
      )}
    </Header>
  );

  return (
    <Screen isWide header={header}>
      {/* The key starts each list at the top. */}
      <WorkList
        key={JSON.stringify(params)}
        params={params}
        onClearFilters={isFiltered ? () => setChosenFilters({}) : undefined}
      />
      <FilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={setChosenFilters}
      />
    </Screen>
  );
}
