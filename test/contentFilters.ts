import type { ContentFilters } from '@/lib/api/schema.gen';

import type { FakeApi } from './fakeApi';
import { buildWorkSummary } from './works';

export const BLOCKABLE_AUTHOR = buildWorkSummary().author;

export function buildContentFilters(overrides: Partial<ContentFilters> = {}): ContentFilters {
  return { hiddenWarnings: [], hideMature: false, blockedAuthors: [], ...overrides };
}

/** Serves filters that follow the viewer's changes. Any block applies to `BLOCKABLE_AUTHOR`. */
export function serveContentFilters(api: FakeApi, overrides: Partial<ContentFilters> = {}) {
  const filters = buildContentFilters(overrides);
  api.on('get', '/me/content-filters', () => filters);
  api.on('patch', '/me/content-filters', ({ body }) => Object.assign(filters, body));
  api.on('put', '/me/blocked-authors/{id}', () => {
    filters.blockedAuthors = [BLOCKABLE_AUTHOR];
  });
  api.on('delete', '/me/blocked-authors/{id}', () => {
    filters.blockedAuthors = [];
  });
  return filters;
}
