import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findChapterContext,
  getChapterLabel,
  type ChapterContext,
} from '@/lib/reader/chapterContext';
import type { ReaderEntry } from '@/lib/reader/readerEntry';
import {
  FINISHED_PCT,
  findParagraphPosition,
  findPositionAtPercent,
  toTextPosition,
  type ParagraphPosition,
} from '@/lib/reading/position';
import { selectNewestProgress } from '@/lib/reading/progress';
import type { ProgressRecorder } from '@/lib/reading/progressRecorder';
import { findOpeningPosition } from '@/lib/reading/readingRecord';
import type { Paragraph } from '@/lib/text/paragraphs';
import { showToast } from '@/lib/toast';
import { useReading } from '@/providers/readingProvider';

import { useProgressWriter } from './useProgressWriter';
import { useRemoteProgress } from './useRemoteProgress';
import { useScrollAnchor } from './useScrollAnchor';

type Options = {
  context: ChapterContext;
  entry: ReaderEntry;
  paragraphs: Paragraph[];
  onUserScroll: () => void;
  onOpenChapter: (chapterId: string) => void;
};

/**
 * A refetch can finish between entering the Reader and loading the text. If it brings progress in
 * another chapter, the opening must not replace that progress, which is offered instead.
 */
function getKnownServerProgress({ work, chapter }: ChapterContext, entry: ReaderEntry) {
  const { progress } = work.viewer;
  const isUnknown = chapter.id === entry.chapterId && progress?.chapterId !== chapter.id;
  return isUnknown ? entry.serverProgress : progress;
}

function getOpening(recorder: ProgressRecorder, { context, entry, paragraphs }: Options) {
  const { work, chapter, nextChapter } = context;
  const record = recorder.getRecord(work.id);
  const progress = selectNewestProgress(record?.progress, getKnownServerProgress(context, entry));
  const saved = findOpeningPosition({
    chapterId: chapter.id,
    isLastChapter: !nextChapter,
    progress,
    record,
  });
  return {
    progress,
    offsetPct: saved.offsetPct,
    position: findParagraphPosition(paragraphs, saved),
  };
}

/** Opens the chapter at its saved position and saves every later move. */
export function useChapterPosition(options: Options) {
  const { context, entry, paragraphs, onUserScroll, onOpenChapter } = options;
  const { work, chapter } = context;
  const { progress: recorder } = useReading();
  const recordPosition = useProgressWriter();
  const isMotionReduced = useReducedMotion();
  const [opening] = useState(() => getOpening(recorder, options));
  const [percent, setPercent] = useState(Math.round(opening.offsetPct));

  function savePosition(position: ParagraphPosition, isAtEnd = false) {
    const textPosition = toTextPosition(paragraphs, position);
    const offsetPct = isAtEnd ? FINISHED_PCT : textPosition.offsetPct;
    setPercent(Math.round(offsetPct));
    recordPosition(context, { ...textPosition, offsetPct });
  }

  const { anchor, listProps } = useScrollAnchor(opening.position, (position, isAtEnd) => {
    savePosition(position, isAtEnd);
    onUserScroll();
  });

  /** Not debounced: the next chapter reads the progress before this one's unmount would save it. */
  function saveOpening(changes?: { offsetPct: number }) {
    const textPosition = toTextPosition(paragraphs, opening.position);
    const position = { ...getChapterLabel(context), ...textPosition, ...changes };
    // Changing chapters inside the Reader is a move.
    const record = chapter.id === entry.chapterId ? recorder.recordEntry : recorder.recordProgress;
    record(work.id, position, opening.progress);
  }

  const saveOpeningIfChanged = useEffectEvent(() => {
    // Reopening the saved chapter writes nothing, so it cannot override another device's progress.
    if (opening.progress?.chapterId !== chapter.id) saveOpening();
  });
  useEffect(() => saveOpeningIfChanged(), []);

  /** A chapter that fits on the screen has no scrolling that could finish it. */
  function finishIfWhollyVisible() {
    if (percent >= FINISHED_PCT || !anchor.isWholeTextVisible()) return;
    setPercent(FINISHED_PCT);
    saveOpening({ offsetPct: FINISHED_PCT });
  }

  useRemoteProgress(work, opening.progress, (remote) => {
    if (remote.chapterId === chapter.id) {
      anchor.pinPosition(findParagraphPosition(paragraphs, remote));
      setPercent(Math.round(remote.offsetPct));
      return;
    }
    const target = findChapterContext(work, remote.chapterId);
    if (!target) return;
    const action = { label: 'Go there', onPress: () => onOpenChapter(remote.chapterId) };
    showToast(`On another device you reached “${target.displayTitle}”.`, { action });
  });

  function markFinished() {
    if (percent < FINISHED_PCT) savePosition(anchor.getPosition(), true);
  }

  return {
    listProps: { ...listProps, onLoad: finishIfWhollyVisible },
    markFinished,
    percent,
    isResumed: opening.offsetPct > 0,
    isFirstVisit: opening.progress === null,
    getPosition: anchor.getPosition,

    seekToPercent(offsetPct: number) {
      const position = findPositionAtPercent(paragraphs, offsetPct);
      anchor.pinPosition(position);
      savePosition(position);
    },

    followPosition(position: ParagraphPosition) {
      if (isMotionReduced) anchor.pinPosition(position);
      else anchor.animateToPosition(position);
      savePosition(position);
    },
  };
}
