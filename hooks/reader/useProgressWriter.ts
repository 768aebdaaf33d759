import { useFocusEffect } from 'expo-router';
import debounce from 'lodash.debounce';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getChapterLabel, type ChapterContext } from '@/lib/reader/chapterContext';
import type { TextPosition } from '@/lib/reading/position';
import type { ProgressRecorder } from '@/lib/reading/progressRecorder';
import { useReading } from '@/providers/readingProvider';

const SCROLL_PAUSE_MS = 300;
const MAX_SAVE_DELAY_MS = 1500;

function createDebouncedRecorder(recorder: ProgressRecorder) {
  function recordPosition(context: ChapterContext, position: TextPosition) {
    const { id, viewer } = context.work;
    recorder.recordProgress(id, { ...getChapterLabel(context), ...position }, viewer.progress);
  }
  return debounce(recordPosition, SCROLL_PAUSE_MS, { maxWait: MAX_SAVE_DELAY_MS });
}

/** Returns a function that saves a position shortly, and at once when the screen or the app is left. */
export function useProgressWriter() {
  const { progress: recorder } = useReading();
  const [recordPosition] = useState(() => createDebouncedRecorder(recorder));

  const flushPosition = useCallback(() => {
    recordPosition.flush();
    recorder.flushProgress();
  }, [recordPosition, recorder]);

  useFocusEffect(useCallback(() => flushPosition, [flushPosition]));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushPosition);
    return () => subscription.remove();
  }, [flushPosition]);

  return recordPosition;
}
