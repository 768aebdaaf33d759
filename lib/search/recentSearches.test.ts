import { addRecentSearch } from './recentSearches';

describe('addRecentSearch', () => {
  it('moves a repeated search to the front, ignoring case', () => {
    expect(addRecentSearch(['dragon', 'salt'], 'Salt')).toEqual(['Salt', 'dragon']);
  });

  it('drops the oldest search beyond ten', () => {
    const searches = Array.from({ length: 10 }, (_, index) => `search ${index}`);

    expect(addRecentSearch(searches, 'salt')).toEqual(['salt', ...searches.slice(0, 9)]);
  });
});
