import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { cn } from '@/lib/cn';

type ChipRowProps = {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling from edge to edge. */
  wraps?: boolean;
  className?: string;
};

export function ChipRow({ children, wraps = false, className }: ChipRowProps) {
  if (wraps) return <View className={cn('flex-row flex-wrap gap-x-2', className)}>{children}</View>;
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
