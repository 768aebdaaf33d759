import { parseSpans, toPlainText } from './emphasis';

describe('parseSpans', () => {
  it('returns no span for an empty source', () => {
    expect(parseSpans('')).toEqual([]);
  });

  it('keeps a long run of unclosed markers literal', () => {
    const source = '*a '.repeat(20_000).trim();

    expect(parseSpans(source)).toEqual([{ text: source, italic: false, bold: false }]);
  });
});

describe('toPlainText', () => {
  it('removes emphasis markers and escapes', () => {
    expect(toPlainText('**Five** \\* _three_')).toBe('Five * three');
  });
});
