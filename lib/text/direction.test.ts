import { getLanguageDirection } from './direction';

describe('getLanguageDirection', () => {
  it.each([
    ['ar', 'rtl'],
    ['he', 'rtl'],
    ['ja', 'ltr'],
    [null, 'ltr'],
  ])('maps %s to %s', (language, expected) => {
    expect(getLanguageDirection(language)).toBe(expected);
  });
});
