import { Fragment, useState, type ReactNode } from 'react';

import { filterOptions, type Option } from '@/lib/labels/option';

import { SearchField } from './searchField';
import { Text } from './text';

const MAX_OPTIONS_WITHOUT_SEARCH = 20;

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactNode;
};

/** The rows of an option sheet, under a search box when there are many. */
export function OptionList<Value extends string | number>({
  options,
  renderOption,
}: OptionListProps<Value>) {
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={query} onChangeText={setQuery} className="mb-2" />
      )}
      {matches.map((option) => (
        <Fragment key={option.value}>{renderOption(option)}</Fragment>
      ))}
      {matches.length === 0 && (
        <Text color="textSecondary" className="py-6 text-center">
          No matches.
        </Text>
      )}
    </>
  );
}
