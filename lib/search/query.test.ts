import { parseSearchQuery } from './query';

describe('parseSearchQuery', () => {
  it('collapses whitespace and removes characters that the server refuses', () => {
    expect(parseSearchQuery('  salt \n ro\u0000ad\ud83d ').text).toBe('salt road');
  });

  it.each([
    ['   ', 'empty'],
    [' a ', 'too_short'],
    ['🔥', 'too_short'],
    ['灯塔', 'valid'],
    ['🔥'.repeat(100), 'valid'],
    ['a'.repeat(101), 'too_long'],
  ])('counts the code points of %p as %s', (input, expectedStatus) => {
    expect(parseSearchQuery(input).status).toBe(expectedStatus);
  });
});
