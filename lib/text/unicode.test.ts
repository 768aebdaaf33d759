import { countCodePoints, removeInvalidCharacters, truncateCodePoints } from './unicode';

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🌙𠮷')).toBe(3);
  });
});

describe('truncateCodePoints', () => {
  it('keeps surrogate pairs whole', () => {
    expect(truncateCodePoints('a🌙🌙b', 2)).toBe('a🌙');
  });

  it('returns shorter text unchanged', () => {
    expect(truncateCodePoints('a🌙', 5)).toBe('a🌙');
  });
});

describe('removeInvalidCharacters', () => {
  it('removes NUL and unpaired surrogates', () => {
    expect(removeInvalidCharacters('a\0b\ud83cc\udf19d\ud83c')).toBe('abcd');
  });

  it('keeps a valid pair beside an unpaired surrogate', () => {
    expect(removeInvalidCharacters('\ud83c🌙\udf19')).toBe('🌙');
  });
});
