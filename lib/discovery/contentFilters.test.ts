import type { ContentFilters } from '@/lib/api/schema.gen';
import { BLOCKABLE_AUTHOR, buildContentFilters } from '@/test/contentFilters';

import { describeContentFilters } from './contentFilters';

it.each<[string, Partial<ContentFilters>]>([
  ['Nothing hidden', {}],
  ['1 warning, no authors', { hiddenWarnings: ['violence'] }],
  ['No warnings, 1 author', { blockedAuthors: [BLOCKABLE_AUTHOR] }],
  ['Mature stories, no warnings, no authors', { hideMature: true }],
])('describes the filters as %p', (expected, overrides) => {
  expect(describeContentFilters(buildContentFilters(overrides))).toBe(expected);
});
