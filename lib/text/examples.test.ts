import examples from '@/server/internal/prose/testdata/examples.json';

import { parseSpans } from './emphasis';
import { splitParagraphs } from './paragraphs';
import { countWords } from './wordCount';

describe('the examples shared with the server', () => {
  it.each(examples)('parses: $name', ({ input, paragraphs }) => {
    const actual = splitParagraphs(input).map(({ kind, source }) => ({
      kind,
      spans: kind === 'text' ? parseSpans(source) : [],
    }));

    expect(actual).toEqual(paragraphs);
  });

  it.each(examples)('counts words: $name', ({ input, wordCount }) => {
    expect(countWords(input)).toBe(wordCount);
  });
});
