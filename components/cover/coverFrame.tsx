import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/lib/cover/palettes';
import { radii } from '@/lib/theme/metrics';

type CoverFrameProps = { width: number; children?: ReactNode };

/** A cover's shape. Hidden from screen readers, since the title is always beside it. */
export function CoverFrame({ width, children }: CoverFrameProps) {
  return (
    <View
      aria-hidden
      testID="cover"
      className="items-center justify-center overflow-hidden bg-card"
      style={{
        width,
        height: width / COVER_ASPECT_RATIO,
        borderRadius: Math.min(radii.cover, width / 10),
      }}
    >
      {children}
    </View>
  );
}
