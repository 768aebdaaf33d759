import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

/**
 * Reports taps on text while screen readers still see text, not a button. It wraps each row,
 * because a pressable around the whole list would take the touches that scroll it on iOS.
 */
export function TapArea({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  if (!onPress) return children;
  return (
    <Pressable accessible={false} tabIndex={-1} android_disableSound onPress={onPress}>
      {children}
    </Pressable>
  );
}
