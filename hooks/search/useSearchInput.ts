import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { parseSearchQuery } from '@/lib/search/query';

const SEARCH_DELAY_MS = 300;

/** The text in the search box, and the query that follows it once typing stops. */
export function useSearchInput() {
  const [input, setInput] = useState('');
  const [query, setQuery] = useState(() => parseSearchQuery(''));
  const [setQueryAfterDelay] = useState(() => debounce(setQuery, SEARCH_DELAY_MS));
  useEffect(() => setQueryAfterDelay.cancel, [setQueryAfterDelay]);

  /** Applies `text` without the delay, and returns its query. */
  function submitInput(text: string) {
    const submittedQuery = parseSearchQuery(text);
    setQueryAfterDelay.cancel();
    setInput(text);
    setQuery(submittedQuery);
    return submittedQuery;
  }

  function changeInput(text: string) {
    if (text === '') {
      submitInput(text);
    } else {
      setInput(text);
      setQueryAfterDelay(parseSearchQuery(text));
    }
  }

  return { input, query, changeInput, submitInput };
}
