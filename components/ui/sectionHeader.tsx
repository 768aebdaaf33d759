import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { Text } from './text';

type SectionHeaderProps = { title: string; children?: ReactNode; className?: string };

/** A section's title, with `children` as its trailing controls. */
export function SectionHeader({ title, children, className }: SectionHeaderProps) {
  return (
    <View className={cn('min-h-11 flex-row items-center justify-between gap-3', className)}>
      <Text role="heading" variant="cardTitle" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
