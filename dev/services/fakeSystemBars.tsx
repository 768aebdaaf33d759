import { StatusBar } from 'expo-status-bar';

import type { SystemBarsProps } from '@/types/services';

/** Styles the status bar only: Expo Go lacks the module that styles the navigation bar. */
export function FakeSystemBars({ style }: SystemBarsProps) {
  return <StatusBar style={style} />;
}
