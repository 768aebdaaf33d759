import type { LucideIcon } from 'lucide-react-native';

import { matchesQuery } from '@/lib/matchesQuery';

/** One choice in a segmented control, a tab row or an option sheet. */
export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  disabled?: boolean;
};

/** Converts a label table to options, in the table's order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
  descriptions?: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    description: descriptions?.[value],
  }));
}

/** Keeps the options whose label or description contains `query`, ignoring case and accents. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  return options.filter(({ label, description = '' }) => matchesQuery([label, description], query));
}
