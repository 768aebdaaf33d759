import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CategoryChips } from '@/components/discovery/categoryChips';
import { OfflineState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/searchField';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSearchInput } from '@/hooks/search/useSearchInput';
import { useBlurHandler } from '@/hooks/ui/useBlurHandler';
import type { Category, SearchType } from '@/lib/api/schema.gen';
import { createOptions } from '@/lib/labels/option';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/lib/search/query';
import { useIsOnline } from '@/providers/connectivity';

import { RecentSearchList } from './recentSearchList';
import { SearchResults } from './searchResults';
import { SearchState } from './searchState';

const TYPE_OPTIONS = createOptions<SearchType>({ works: 'Works', authors: 'Authors' });
const LENGTH_MESSAGES = {
  too_short: { title: 'Keep typing.', message: `Type at least ${MIN_QUERY_LENGTH} characters.` },
  too_long: { title: 'That’s too long.', message: `Use at most ${MAX_QUERY_LENGTH} characters.` },
};

export function SearchScreen() {
  const isOnline = useIsOnline();
  const { input, query, changeInput, submitInput } = useSearchInput();
  const { addSearch } = useRecentSearches();
  const [type, setType] = useState<SearchType>('works');
  const [category, setCategory] = useState<Category>();

  // A search is recorded on submit and on blur, which opening a result causes, so that partial
  // queries are not stored.
  useBlurHandler(query.status === 'valid', () => addSearch(query.text));

  function submitSearch(text: string) {
    const submittedQuery = submitInput(text);
    if (submittedQuery.status === 'valid') addSearch(submittedQuery.text);
    Keyboard.dismiss();
  }

  function renderContent() {
    if (!isOnline) return <OfflineState />;
    if (query.status === 'empty') return <RecentSearchList onSelect={submitSearch} />;
    if (query.status !== 'valid') {
      return <SearchState icon={TextCursorInput} {...LENGTH_MESSAGES[query.status]} />;
    }
    const params = { q: query.text, type, category };
    // The key starts each set of results at the top.
    return (
      <SearchResults
        key={JSON.stringify(params)}
        params={params}
        onClearCategory={() => setCategory(undefined)}
      />
    );
  }

  return (
    <Screen>
      <SearchField
        label="Search stories and authors"
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={() => submitSearch(input)}
        className="mx-5 mt-3"
      />
      <UnderlineTabs options={TYPE_OPTIONS} value={type} onChange={setType} className="mt-1" />
      <CategoryChips value={category} onChange={setCategory} className="pb-1 pt-2" />
      {renderContent()}
    </Screen>
  );
}
