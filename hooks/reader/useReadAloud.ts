import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ParagraphPosition } from '@/lib/reading/position';
import { narrateChapter } from '@/lib/speech/narration';
import type { Paragraph } from '@/lib/text/paragraphs';
import { showToast } from '@/lib/toast';

import { useReaderPreferences } from './useReaderPreferences';

type Options = {
  isListening: boolean;
  paragraphs: Paragraph[];
  language: string;
  getStartPosition: () => ParagraphPosition;
  onUtteranceStart: (position: ParagraphPosition) => void;
  onFinish: () => void;
  onStop: () => void;
};

/** Speaks the chapter while `isListening`. Returns the index of the paragraph being spoken. */
export function useReadAloud(options: Options): number | undefined {
  const { isListening, paragraphs, language } = options;
  const rate = useReaderPreferences().preferences.speechRate;
  const [spokenIndex, setSpokenIndex] = useState<number>();
  // A change of speed restarts the narration, which must resume at the same utterance.
  const spokenPositionRef = useRef<ParagraphPosition | null>(null);

  const getStartPosition = useEffectEvent(
    () => spokenPositionRef.current ?? options.getStartPosition(),
  );
  const handleUtteranceStart = useEffectEvent((position: ParagraphPosition) => {
    spokenPositionRef.current = position;
    setSpokenIndex(position.index);
    options.onUtteranceStart(position);
  });
  const handleEnd = useEffectEvent((isFinished: boolean) =>
    isFinished ? options.onFinish() : options.onStop(),
  );

  useEffect(() => {
    if (!isListening) {
      spokenPositionRef.current = null;
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onUtteranceStart = (position: ParagraphPosition) => handleUtteranceStart(position);
    narrateChapter({
      paragraphs,
      start: getStartPosition(),
      language,
      rate,
      signal,
      onUtteranceStart,
    })
      .then((result) => {
        if (!signal.aborted) handleEnd(result === 'finished');
      })
      .catch(() => {
        if (signal.aborted) return;
        showToast('Read aloud stopped. Check that your device has a voice for this language.', {
          tone: 'error',
        });
        handleEnd(false);
      });
    return () => controller.abort();
  }, [isListening, paragraphs, language, rate]);

  return isListening ? spokenIndex : undefined;
}
