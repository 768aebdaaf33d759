import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { PROSE_MAX_WIDTH, SCREEN_PADDING } from '@/lib/theme/metrics';

/** Centres its children at a readable line length. */
export function ProseColumn({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <View
      className={cn('w-full self-center px-5', className)}
      style={{ maxWidth: PROSE_MAX_WIDTH + 2 * SCREEN_PADDING }}
    >
      {children}
    </View>
  );
}
