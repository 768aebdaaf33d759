import { createContext, useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** Overrides the insets of edges that a tab bar, rail, banner or footer already covers. */
export const InsetOverridesContext = createContext<Partial<EdgeInsets>>({});

/** The safe-area insets that the calling component still has to apply. */
export function useScreenInsets(): EdgeInsets {
  return { ...useSafeAreaInsets(), ...useContext(InsetOverridesContext) };
}
