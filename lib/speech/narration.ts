import * as Speech from 'expo-speech';

import type { ParagraphPosition } from '@/lib/reading/position';
import type { Paragraph } from '@/lib/text/paragraphs';

import { splitUtterances } from './utterances';

type NarrationOptions = {
  paragraphs: Paragraph[];
  start: ParagraphPosition;
  language: string;
  rate: number;
  /** Aborting it stops the speech. */
  signal: AbortSignal;
  onUtteranceStart: (position: ParagraphPosition) => void;
};

/** `interrupted` covers both an abort and a stop by the system, such as for a phone call. */
type NarrationResult = 'finished' | 'interrupted';

function speakUtterance(text: string, { language, rate }: NarrationOptions) {
  return new Promise<NarrationResult>((resolve, reject) => {
    Speech.speak(text, {
      language,
      rate,
      // The app's default audio session is muted by the iPhone's silent switch.
      useApplicationAudioSession: false,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('interrupted'),
      onError: reject,
    });
  });
}

/** Yields the utterances from the one that contains `start`, parsing each paragraph on demand. */
function* iterateUtterances(paragraphs: Paragraph[], start: ParagraphPosition) {
  for (const [index, paragraph] of paragraphs.entries()) {
    if (index < start.index) continue;
    const utterances = splitUtterances(paragraph);
    const paragraphLength = utterances.join('').length;
    let offset = 0;
    for (const text of utterances) {
      const fraction = offset / paragraphLength;
      offset += text.length;
      if (index > start.index || offset / paragraphLength > start.fraction) {
        yield { text, position: { index, fraction } };
      }
    }
  }
}

/** Speaks from `start` to the end of the chapter. Rejects when the speech engine fails. */
export async function narrateChapter(options: NarrationOptions): Promise<NarrationResult> {
  const { paragraphs, start, signal, onUtteranceStart } = options;
  signal.addEventListener('abort', () => void Speech.stop());
  for (const { text, position } of iterateUtterances(paragraphs, start)) {
    onUtteranceStart(position);
    const result = await speakUtterance(text, options);
    if (result === 'interrupted' || signal.aborted) return 'interrupted';
  }
  return 'finished';
}
