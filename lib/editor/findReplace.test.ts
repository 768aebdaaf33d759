import { findMatches, findMatchIndexFrom, replaceAllMatches } from './findReplace';

const createQuery = (text: string, isCaseSensitive = false) => ({ text, isCaseSensitive });

describe('findMatches', () => {
  it('ignores case by default', () => {
    expect(findMatches('Été, été', createQuery('ÉTÉ'))).toEqual([
      { start: 0, end: 3 },
      { start: 5, end: 8 },
    ]);
  });

  it('matches case on request', () => {
    expect(findMatches('Ash ash', createQuery('ash', true))).toEqual([{ start: 4, end: 7 }]);
  });

  it('treats regular expression syntax as text', () => {
    expect(findMatches('ab (a.*) c-d', createQuery('(a.*) c-'))).toEqual([{ start: 3, end: 11 }]);
  });

  it('finds a curly apostrophe with a straight one', () => {
    expect(findMatches('didn’t', createQuery("didn't"))).toHaveLength(1);
  });

  it('finds nothing for an empty query', () => {
    expect(findMatches('text', createQuery(''))).toEqual([]);
  });
});

describe('findMatchIndexFrom', () => {
  const matches = findMatches('ash ash ash', createQuery('ash'));

  it('returns the next match after the offset', () => {
    expect(findMatchIndexFrom(matches, 1)).toBe(1);
  });

  it('wraps to the first match', () => {
    expect(findMatchIndexFrom(matches, 9)).toBe(0);
  });
});

describe('replaceAllMatches', () => {
  it('inserts the replacement literally', () => {
    expect(replaceAllMatches('cost, cost', createQuery('cost'), '$& 5')).toBe('$& 5, $& 5');
  });

  it('changes nothing for an empty query', () => {
    expect(replaceAllMatches('text', createQuery(''), 'x')).toBe('text');
  });
});
