import { buildSampleWork } from '@/test/library';

import { applyPendingWrites } from './pendingWrites';

const unratedWork = buildSampleWork({ ratingSum: 9, ratingCount: 2 });
const ratedWork = buildSampleWork({
  author: unratedWork.author,
  ratingSum: 12.5,
  ratingCount: 3,
  viewer: { stars: 3.5 },
});

function buildRating(stars: number | null, workId = unratedWork.id) {
  return { kind: 'setRating', workId, stars } as const;
}

describe('applyPendingWrites', () => {
  it('counts a first rating', () => {
    expect(applyPendingWrites(unratedWork, [buildRating(3.5)])).toEqual(ratedWork);
  });

  it('replaces an earlier rating without counting it twice', () => {
    const work = applyPendingWrites(ratedWork, [buildRating(4)]);

    expect(work).toMatchObject({ ratingSum: 13, ratingCount: 3, viewer: { stars: 4 } });
  });

  it('subtracts a removed rating', () => {
    expect(applyPendingWrites(ratedWork, [buildRating(null)])).toEqual(unratedWork);
  });

  it('changes nothing when the server has already applied the write', () => {
    expect(applyPendingWrites(ratedWork, [buildRating(3.5)])).toEqual(ratedWork);
  });

  it('ignores writes to other works', () => {
    expect(applyPendingWrites(unratedWork, [buildRating(5, 'other-work')])).toBe(unratedWork);
  });
});
