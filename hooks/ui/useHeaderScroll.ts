import { createContext, useContext, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const SCROLLED_OFFSET = 8;

export const IsScrolledContext = createContext(false);
export const SetIsScrolledContext = createContext<(isScrolled: boolean) => void>(() => {});

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns a scroll handler that tells the screen's header when content is under it. */
export function useHeaderScroll(onScroll?: ScrollHandler): ScrollHandler {
  const setIsScrolled = useContext(SetIsScrolledContext);

  // A state view that replaces the list starts at the top.
  useEffect(() => () => setIsScrolled(false), [setIsScrolled]);

  return (event) => {
    setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET);
    onScroll?.(event);
  };
}
