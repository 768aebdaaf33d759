import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { createScrollAnchor, type ScrollListener } from '@/lib/reader/scrollAnchor';
import type { ParagraphPosition } from '@/lib/reading/position';

import { useReaderPreferences } from './useReaderPreferences';

/** Holds a list at a paragraph through font changes and rotation. Spread `listProps` on the list. */
export function useScrollAnchor(initialPosition: ParagraphPosition, onScroll: ScrollListener) {
  const [anchor] = useState(() => createScrollAnchor(initialPosition));
  const handleScroll = useEffectEvent(onScroll);

  useEffect(() => {
    anchor.setListener((position, isAtEnd) => handleScroll(position, isAtEnd));
    return anchor.releasePin;
  }, [anchor]);

  const { fontSize, typeface, lineSpacing } = useReaderPreferences().preferences;
  const { fontScale } = useWindowDimensions();
  const typography = [fontSize, typeface, lineSpacing, fontScale].join();
  const typographyRef = useRef(typography);

  useLayoutEffect(() => {
    if (typographyRef.current !== typography) anchor.pinPosition();
    typographyRef.current = typography;
  }, [anchor, typography]);

  const listProps = useMemo(
    () => ({
      ref: anchor.attachList,
      initialScrollIndex: initialPosition.index > 0 ? initialPosition.index : undefined,
      onCommitLayoutEffect: anchor.handleLayoutCommit,
      onScrollBeginDrag: anchor.releasePin,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        anchor.handleScroll({
          offset: nativeEvent.contentOffset.y,
          maxOffset: Math.max(
            0,
            nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height,
          ),
        }),
    }),
    [anchor, initialPosition],
  );

  return { anchor, listProps };
}
