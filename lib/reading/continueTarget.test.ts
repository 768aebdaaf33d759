import { findContinueChapter, findFurthestChapter } from './continueTarget';

const buildChapter = (index: number) => ({ id: `chapter-${index}`, index });
const buildProgress = (index: number, offsetPct: number) => ({
  chapterId: `chapter-${index}`,
  chapterIndex: index,
  offsetPct,
});
const chapters = [0, 1, 2, 6, 8].map(buildChapter);

describe('findContinueChapter', () => {
  it.each([
    { rule: 'the first chapter without progress', progress: null, expectedIndex: 0 },
    { rule: 'the saved chapter below 100%', progress: buildProgress(1, 99.9), expectedIndex: 1 },
    { rule: 'the next chapter at 100%', progress: buildProgress(2, 100), expectedIndex: 6 },
    {
      rule: 'the last chapter when it is finished',
      progress: buildProgress(8, 100),
      expectedIndex: 8,
    },
    {
      rule: 'the nearest chapter when the saved one is gone',
      progress: buildProgress(3, 40),
      expectedIndex: 2,
    },
    {
      rule: 'the following chapter when two are equally near',
      progress: buildProgress(7, 40),
      expectedIndex: 8,
    },
    {
      rule: 'the last chapter when a later one is gone',
      progress: buildProgress(9, 40),
      expectedIndex: 8,
    },
  ])('opens $rule', ({ progress, expectedIndex }) => {
    expect(findContinueChapter(chapters, progress)).toEqual(buildChapter(expectedIndex));
  });

  it('returns null for a work without chapters', () => {
    expect(findContinueChapter([], buildProgress(1, 40))).toBeNull();
  });
});

describe('findFurthestChapter', () => {
  const readChapterIds = new Set(['chapter-0', 'chapter-1', 'chapter-6']);

  it('offers the furthest chapter after a look back', () => {
    expect(findFurthestChapter(chapters, readChapterIds, buildChapter(1))).toEqual(buildChapter(6));
  });

  it('offers nothing when Continue already opens the furthest chapter', () => {
    expect(findFurthestChapter(chapters, readChapterIds, buildChapter(6))).toBeNull();
  });
});
