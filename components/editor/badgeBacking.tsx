import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Badge colours are made for the dark background, and lose contrast on a light or sepia page. */
export function BadgeBacking({ children }: { children: ReactNode }) {
  return <View className="rounded-md bg-background">{children}</View>;
}
