import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
};

export function Card({ children, onPress, accessibilityLabel, className }: CardProps) {
  const cardClassName = cn('rounded-card bg-card p-4', className);
  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={cardClassName}>
      {children}
    </Touchable>
  );
}
