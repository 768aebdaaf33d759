import { flattenPages } from '@/lib/api/pagination';

/** An item whose rank falls between two requests arrives on two pages. It keeps its first index. */
export function listUniqueItems<Item extends { id: string }>(data: {
  pages: { items: Item[] }[];
}): Item[] {
  return [...new Map(flattenPages(data).map((item) => [item.id, item])).values()];
}
