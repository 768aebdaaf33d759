import * as Speech from 'expo-speech';

import { CHAPTER_START } from '@/lib/reading/position';
import { splitParagraphs } from '@/lib/text/paragraphs';

import { narrateChapter } from './narration';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const speak = jest.mocked(Speech.speak);
const getSpokenTexts = () => speak.mock.calls.map(([text]) => text);

function startNarration(body: string, start = CHAPTER_START) {
  const controller = new AbortController();
  const onUtteranceStart = jest.fn();
  const result = narrateChapter({
    paragraphs: splitParagraphs(body),
    start,
    language: 'fr',
    rate: 1.5,
    signal: controller.signal,
    onUtteranceStart,
  });
  return { result, controller, onUtteranceStart };
}

beforeEach(() => {
  jest.clearAllMocks();
  speak.mockImplementation((_text, options) => (options?.onDone as () => void)());
});

describe('narrateChapter', () => {
  it('speaks from the start paragraph to the end and skips scene breaks', async () => {
    const { result } = startNarration('Un.\nDeux.\n* * *\nTrois.', { index: 1, fraction: 0.5 });

    await expect(result).resolves.toBe('finished');
    expect(getSpokenTexts()).toEqual(['Deux.', 'Trois.']);
  });

  it('uses the language of the work and the selected rate', async () => {
    await startNarration('Un.').result;

    expect(speak).toHaveBeenCalledWith(
      'Un.',
      expect.objectContaining({ language: 'fr', rate: 1.5 }),
    );
  });

  it('resumes a long paragraph at the reported utterance', async () => {
    const body = Array.from({ length: 300 }, (_, index) => `Phrase ${index}.`).join(' ');
    const first = startNarration(body);
    await first.result;
    const expectedTexts = getSpokenTexts().slice(2);
    speak.mockClear();

    await startNarration(body, first.onUtteranceStart.mock.calls[2][0]).result;

    expect(getSpokenTexts()).toEqual(expectedTexts);
  });

  it('stops the engine and speaks no further paragraph after an abort', async () => {
    const { result, controller } = startNarration('Un.\nDeux.');

    controller.abort();

    await expect(result).resolves.toBe('interrupted');
    expect(Speech.stop).toHaveBeenCalled();
    expect(getSpokenTexts()).toEqual(['Un.']);
  });

  it('rejects when the engine fails', async () => {
    speak.mockImplementation((_text, options) =>
      options?.onError?.(new Error('no voice installed')),
    );

    await expect(startNarration('Un.').result).rejects.toThrow('no voice installed');
  });
});
