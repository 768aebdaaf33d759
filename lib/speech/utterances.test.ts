import { splitParagraphs } from '@/lib/text/paragraphs';

import { splitUtterances } from './utterances';

const splitBody = (body: string) => splitParagraphs(body).flatMap(splitUtterances);

describe('splitUtterances', () => {
  it('speaks all of a 10,000-character paragraph, without markers, in utterances under 4,000 characters', () => {
    const utterances = splitBody('The *tide* was **wrong** again. '.repeat(320));

    expect(utterances.join('')).toBe('The tide was wrong again. '.repeat(320).trim());
    expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThan(4000);
  });

  it.each([
    { script: 'Latin', sentence: '“Somebody does,” she said. ' },
    { script: 'Japanese', sentence: '灯台はまた、少しだけ動いていた。' },
  ])('ends utterances at $script sentence boundaries', ({ sentence }) => {
    const [firstUtterance = ''] = splitBody(sentence.repeat(200));

    expect(firstUtterance.replaceAll(sentence, '')).toBe('');
  });

  it('never splits a surrogate pair', () => {
    const utterances = splitBody(`a${'𠮷'.repeat(3000)}`);

    expect(utterances.filter((utterance) => /\p{Surrogate}/u.test(utterance))).toEqual([]);
  });

  it('speaks nothing for a scene break', () => {
    expect(splitBody('* * *')).toEqual([]);
  });
});
