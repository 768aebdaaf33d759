import { formatAverageRating, formatByteSize, formatCount, formatPercent } from './numbers';

describe('number formats', () => {
  it('uses the singular for exactly one', () => {
    const labels = [0, 1, 5000].map((count) => formatCount(count, 'chapter'));

    expect(labels).toEqual(['0 chapters', '1 chapter', '5,000 chapters']);
  });

  it.each([
    [0, 0, 'No ratings'],
    [4, 1, '4.0'],
    [43.5, 10, '4.4'],
  ])('formats a rating sum of %d over %d ratings as "%s"', (ratingSum, ratingCount, expected) => {
    expect(formatAverageRating({ ratingSum, ratingCount })).toBe(expected);
  });

  it('shows 100% only at the very end', () => {
    expect([39.6, 99.7, 100].map(formatPercent)).toEqual(['40%', '99%', '100%']);
  });

  it('switches from kilobytes to megabytes at 1,000', () => {
    expect([1, 999_000, 2_400_000].map(formatByteSize)).toEqual(['1 KB', '999 KB', '2.4 MB']);
  });
});
