import type { ContentFilters } from '@/lib/api/schema.gen';
import { formatCount } from '@/lib/format/numbers';

function describeCount(count: number, noun: string): string {
  return count === 0 ? `no ${noun}s` : formatCount(count, noun);
}

/** A one-line summary, such as "1 warning, no authors". */
export function describeContentFilters(filters: ContentFilters): string {
  const { hideMature, hiddenWarnings, blockedAuthors } = filters;
  if (!hideMature && hiddenWarnings.length === 0 && blockedAuthors.length === 0) {
    return 'Nothing hidden';
  }
  const warnings = describeCount(hiddenWarnings.length, 'warning');
  const authors = describeCount(blockedAuthors.length, 'author');
  const summary = `${hideMature ? 'Mature stories, ' : ''}${warnings}, ${authors}`;
  return summary.charAt(0).toUpperCase() + summary.slice(1);
}
