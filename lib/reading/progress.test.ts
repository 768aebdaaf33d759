import { createProgressTimestamp, selectNewestProgress } from './progress';

const tabletProgress = { chapterId: 'chapter-2', updatedAt: '2027-01-10T09:00:00.000Z' };
const phoneProgress = { chapterId: 'chapter-6', updatedAt: '2027-01-10T10:00:00Z' };

describe('selectNewestProgress', () => {
  it('selects newer server progress over older local progress', () => {
    expect(selectNewestProgress(tabletProgress, phoneProgress)).toBe(phoneProgress);
  });

  it('selects newer local progress over older server progress', () => {
    expect(selectNewestProgress(phoneProgress, tabletProgress)).toBe(phoneProgress);
  });

  it('selects local progress when both name the same instant in different time zones', () => {
    const echo = { ...phoneProgress, updatedAt: '2027-01-10T19:00:00+09:00' };

    expect(selectNewestProgress(phoneProgress, echo)).toBe(phoneProgress);
  });

  it('selects a move over a later opening that did not know of it', () => {
    const opening = { updatedAt: '2027-01-10T11:00:00Z', movedAt: tabletProgress.updatedAt };

    expect(selectNewestProgress(opening, phoneProgress)).toBe(phoneProgress);
  });

  it('selects an opening over the move that it knew of', () => {
    const opening = { updatedAt: '2027-01-10T11:00:00Z', movedAt: phoneProgress.updatedAt };

    expect(selectNewestProgress(phoneProgress, opening)).toBe(opening);
  });

  it('returns null when the work was never opened', () => {
    expect(selectNewestProgress(undefined, null)).toBeNull();
  });
});

describe('createProgressTimestamp', () => {
  it('follows the previous progress when the device clock is behind', () => {
    expect(createProgressTimestamp({ updatedAt: '2999-01-01T00:00:00.000Z' })).toBe(
      '2999-01-01T00:00:00.001Z',
    );
  });
});
