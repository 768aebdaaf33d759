import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { CONTENT_MAX_WIDTH } from '@/lib/theme/metrics';

export const IsWideScreenContext = createContext(false);

/** Clears the side insets, and centres a column of readable width unless the screen is wide. */
export function ContentColumn({ style, ...props }: ViewProps) {
  const { left, right } = useScreenInsets();
  const isWide = useContext(IsWideScreenContext);
  return (
    <View
      style={[
        { width: '100%', alignSelf: 'center', paddingLeft: left, paddingRight: right },
        !isWide && { maxWidth: CONTENT_MAX_WIDTH + left + right },
        style,
      ]}
      {...props}
    />
  );
}
