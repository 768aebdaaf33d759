import { splitParagraphs } from './paragraphs';

describe('splitParagraphs', () => {
  it('reports the offsets of each trimmed line', () => {
    const paragraphs = splitParagraphs('  One. \r\n\r\n\tTwo.');

    expect(paragraphs).toEqual([
      { kind: 'text', source: 'One.', start: 2, end: 6 },
      { kind: 'text', source: 'Two.', start: 12, end: 16 },
    ]);
  });

  it('keeps a line of the maximum chapter length in one paragraph', () => {
    expect(splitParagraphs('雾'.repeat(500_000))).toMatchObject([{ start: 0, end: 500_000 }]);
  });
});
