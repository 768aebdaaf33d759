import { Pressable, type PressableProps } from 'react-native';

import { cn } from '@/lib/cn';

/** The base of every tap target: a button role, and dimming while pressed or disabled. */
export function Touchable({ className, disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={cn('active:opacity-60', disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
