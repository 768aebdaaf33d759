import { getDefaultEncoding } from './encodings';

describe('getDefaultEncoding', () => {
  it.each([
    ['zh', 'gb18030'],
    ['ru', 'windows-1251'],
    ['es', 'windows-1252'],
    [null, 'windows-1252'],
  ])('preselects for %s the encoding %s', (language, expected) => {
    expect(getDefaultEncoding(language)).toBe(expected);
  });
});
