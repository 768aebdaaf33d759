import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findChapterContext,
  getChapterLabel,
  type ChapterContext,
} from '@/lib/reader/chapterContext';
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

import type { ProgressSnapshot } from './useProgressSnapshot';
import { useProgressWriter } from './useProgressWriter';
import { useRemoteProgress } from './useRemoteProgress';
import { useScrollAnchor } from './useScrollAnchor';

type Options = {
  context: ChapterContext;
  paragraphs: Paragraph[];
  progressSnapshot: ProgressSnapshot;
  onUserScroll: () => void;
  onOpenChapter: (chapterId: string) => void;
};

function getOpening(recorder: ProgressRecorder, options: Options) {
  const { context, paragraphs, progressSnapshot } = options;
  const { work, chapter, nextChapter } = context;
  const record = recorder.getRecord(work.id);
  // Progress in another chapter that arrived after the snapshot is offered by useRemoteProgress.
  const isInThisChapter = work.viewer.progress?.chapterId === chapter.id;
  const serverProgress = isInThisChapter ? work.viewer.progress : progressSnapshot.serverProgress;
  const progress = selectNewestProgress(record?.progress, serverProgress);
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
  const { context, paragraphs, progressSnapshot, onUserScroll, onOpenChapter } = options;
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

  const saveOpening = useEffectEvent(() => {
    // Reopening the saved chapter writes nothing, so it cannot override another device's progress.
    if (opening.progress?.chapterId === chapter.id) return;
    const position = {
      ...getChapterLabel(context),
      ...toTextPosition(paragraphs, opening.position),
    };
    // An opening takes the earliest time that follows the known progress, so it loses to any
    // progress that this device has not fetched yet.
    const time = opening.progress ? 0 : progressSnapshot.fetchTime;
    recorder.recordProgress(work.id, position, opening.progress, time);
  });
  useEffect(() => saveOpening(), []);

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
    // A chapter that fits on the screen has no scrolling that could finish it.
    listProps: { ...listProps, onLoad: () => anchor.isWholeTextVisible() && markFinished() },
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
