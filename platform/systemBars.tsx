import { SystemBars as EdgeToEdgeSystemBars } from 'react-native-edge-to-edge';

import type { SystemBarsProps } from '@/types/services';

export function SystemBars({ style, isHidden = false }: SystemBarsProps) {
  return <EdgeToEdgeSystemBars style={style} hidden={isHidden} />;
}
