import { formatChapterTitle, formatReadingTime } from './reading';

describe('reading formats', () => {
  it.each([
    [10, '1 min'],
    [14_400, '1 h'],
    [38_400, '2 h 40 min'],
  ])('formats %d words as "%s"', (wordCount, expected) => {
    expect(formatReadingTime(wordCount)).toBe(expected);
  });

  it('adds no number to a titled chapter', () => {
    expect(formatChapterTitle('Prologue', 1)).toBe('Prologue');
  });

  it('numbers an untitled chapter', () => {
    expect(formatChapterTitle('  ', 3)).toBe('Chapter 3');
  });
});
