import { StatusBar } from 'expo-status-bar';
import { SystemBars as EdgeToEdgeSystemBars } from 'react-native-edge-to-edge';

import type { SystemBarsProps } from '@/types/services';

/** Each bar has one library, because two would overwrite each other's style. */
export function SystemBars({ style }: SystemBarsProps) {
  return (
    <>
      <StatusBar style={style} />
      <EdgeToEdgeSystemBars style={{ navigationBar: style }} />
    </>
  );
}
