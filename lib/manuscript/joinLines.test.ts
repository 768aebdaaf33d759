import { joinWrappedLines } from './joinLines';

describe('joinWrappedLines', () => {
  it.each([
    [
      'joins lines up to a blank line',
      'The tide \nwent out.\n\nIt rained.',
      'The tide went out.\n\nIt rained.',
    ],
    ['starts a paragraph at an indent', '  One\ntwo.\n  Three\nfour.', 'One two.\nThree four.'],
    ['keeps a scene break on its own line', 'Dusk.\n* * *\nDawn.', 'Dusk.\n* * *\nDawn.'],
    ['adds no space between ideographs', '雨停了，\n他走了。', '雨停了，他走了。'],
    ['reads CRLF as one line ending', 'One\r\ntwo.', 'One two.'],
  ])('%s', (_rule, body, expected) => {
    expect(joinWrappedLines(body)).toBe(expected);
  });
});
