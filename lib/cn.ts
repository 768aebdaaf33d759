import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radii } from '@/lib/theme/metrics';

const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: Object.keys(radii) } },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClasses(clsx(classNames));
}
