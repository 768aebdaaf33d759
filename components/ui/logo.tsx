import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/lib/theme/colors';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M32 4c7 8 11 13 11 19a11 11 0 0 1-22 0c0-4 2-6 4-9 1 3 2 4 4 5 0-6 0-10 3-15z"
          fill={colors.accent}
        />
        <Path
          d="M30 44c-7-6-15-7-24-6v16c9-1 17 0 24 6zM34 44c7-6 15-7 24-6v16c-9-1-17 0-24 6z"
          fill={colors.textPrimary}
        />
      </Svg>
    </View>
  );
}
