import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

function announceConnectivity(isOnline: boolean) {
  AccessibilityInfo.announceForAccessibility(isOnline ? 'Back online.' : 'You’re offline.');
}

/** Tells a screen reader of each change. Call it once: every mounted screen has its own banner. */
export function useConnectivityAnnouncements(): void {
  useEffect(() => onlineManager.subscribe(announceConnectivity), []);
}
