import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ToastHost } from './toastHost';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => {});

/** Draws sheets and toasts over the navigator. Mount it inside every provider that a sheet reads. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <View className="flex-1 overflow-hidden">
        <PortalProvider>
          {/* TalkBack ignores aria-modal, so the screen under a sheet is hidden explicitly. */}
          <View
            className="flex-1"
            collapsable={false}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
      <ToastHost hasOpenSheet={openSheetCount > 0} />
    </RegisterSheetContext>
  );
}
