import { diffPassage, findDifferingPassages, selectSide } from './differences';

describe('findDifferingPassages', () => {
  it('returns only the paragraphs that differ', () => {
    const passages = findDifferingPassages('A\n\nB\n\nC\n\nD', 'A\n\nB2\n\nC\n\nD\n\nE');

    expect(passages).toEqual([
      { oldText: 'B', newText: 'B2' },
      { oldText: '', newText: 'E' },
    ]);
  });

  it('ignores blank lines and line endings', () => {
    expect(findDifferingPassages('A\r\nB', 'A\n\nB\n')).toEqual([]);
  });

  it('returns one passage when thousands of paragraphs differ', () => {
    const createText = (prefix: string) =>
      Array.from({ length: 5_000 }, (_, index) => `${prefix} ${index}\nSame ${index}`).join('\n');

    expect(findDifferingPassages(createText('Old'), createText('New'))).toHaveLength(1);
  });
});

describe('diffPassage', () => {
  it('marks whole words', () => {
    expect(diffPassage({ oldText: 'her pen fell', newText: 'her pencil fell' })).toEqual([
      { kind: 'unchanged', text: 'her ' },
      { kind: 'removed', text: 'pen' },
      { kind: 'added', text: 'pencil' },
      { kind: 'unchanged', text: ' fell' },
    ]);
  });

  it('marks a replaced phrase as one change', () => {
    const segments = diffPassage({ oldText: 'a red door fell', newText: 'a blue gate fell' });

    expect(segments.map(({ text }) => text)).toEqual(['a ', 'red door', 'blue gate', ' fell']);
  });

  it('marks single ideographs', () => {
    const segments = diffPassage({ oldText: '雨停了', newText: '雪停了' });

    expect(segments.map(({ text }) => text)).toEqual(['雨', '雪', '停了']);
  });

  it('shows a change deep in a paragraph of the maximum length with short context', () => {
    const half = '雾'.repeat(249_999);

    const segments = diffPassage({ oldText: half + half, newText: `${half}灯${half}` });

    expect(segments.map(({ text }) => text)).toEqual([
      `… ${'雾'.repeat(60)}`,
      '灯',
      `${'雾'.repeat(60)}… `,
    ]);
  });

  it('never splits a surrogate pair', () => {
    const context = '🌙'.repeat(20_000);

    const segments = diffPassage({ oldText: `${context}a🌙`, newText: `${context}a🌚` });

    expect(segments.map(({ text }) => text)).toEqual([`… ${'🌙'.repeat(30)}a`, '🌙', '🌚']);
  });
});

describe('selectSide', () => {
  it('highlights the space between two changed words', () => {
    const segments = diffPassage({ oldText: 'a red door', newText: 'a blue gate' });

    const changedText = selectSide(segments, 'added')
      .filter(({ kind }) => kind === 'added')
      .map(({ text }) => text);

    expect(changedText.join('')).toBe('blue gate');
  });
});
