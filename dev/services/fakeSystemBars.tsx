import { StatusBar } from 'expo-status-bar';

import type { SystemBarsProps } from '@/types/services';

export function FakeSystemBars({ style, isHidden = false }: SystemBarsProps) {
  return <StatusBar style={style} hidden={isHidden} />;
}
