import { findLargestDropIndex, getReadChangePercent } from './insights';

const buildChapters = (...readCounts: number[]) => readCounts.map((readCount) => ({ readCount }));

describe('getReadChangePercent', () => {
  it('compares with the previous period', () => {
    expect(getReadChangePercent({ readCount: 75, previousReadCount: 100 })).toBe(-25);
  });

  it('has no value when the previous period had no reads', () => {
    expect(getReadChangePercent({ readCount: 5, previousReadCount: 0 })).toBeNull();
  });
});

describe('findLargestDropIndex', () => {
  it('finds the chapter before the largest drop', () => {
    expect(findLargestDropIndex(buildChapters(100, 90, 40, 35))).toBe(1);
  });

  it('finds none when reads never fall', () => {
    expect(findLargestDropIndex(buildChapters(10, 10, 12))).toBeNull();
  });
});
