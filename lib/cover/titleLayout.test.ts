import { layOutTitle, TITLE_BOX, TITLE_LINE_HEIGHT } from './titleLayout';

describe('layOutTitle', () => {
  it('wraps between words', () => {
    expect(layOutTitle('The Salt Cartographer').lines).toEqual(['The Salt', 'Cartographer']);
  });

  it('shrinks a long word instead of breaking it', () => {
    const layout = layOutTitle('Incomprehensibilities');

    expect(layout.lines).toEqual(['Incomprehensibilities']);
    expect(layout.fontSize).toBeLessThan(layOutTitle('Salt').fontSize);
  });

  it.each([
    ['Latin', 'the tide went out and '.repeat(6).slice(0, 120)],
    ['Japanese', '霧の郵便局で'.repeat(20)],
    ['Arabic', 'حارسة البئر '.repeat(10)],
    ['unbroken', 'W'.repeat(120)],
  ])('fits every character of a 120-character %s title in the box', (_script, title) => {
    const { fontSize, lines } = layOutTitle(title);

    expect(lines.length * fontSize * TITLE_LINE_HEIGHT).toBeLessThanOrEqual(TITLE_BOX.height);
    expect(lines.join('').replaceAll(' ', '')).toBe(title.replaceAll(' ', ''));
  });

  it('never starts a Japanese line with closing punctuation', () => {
    const { lines } = layOutTitle('雨がやんだら、灯台へ行こう。');

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.filter((line) => /^[、。]/.test(line))).toEqual([]);
  });
});
