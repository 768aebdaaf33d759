import { splitParagraphs } from '@/lib/text/paragraphs';

import {
  CHAPTER_START,
  findParagraphPosition,
  findPositionAtPercent,
  toTextPosition,
} from './position';

function buildLines(count: number, label = 'Paragraph') {
  return Array.from(
    { length: count },
    (_, index) =>
      `${label} ${index} follows the tide out past the breakwater and into the fog that waits there.`,
  );
}

const toParagraphs = (lines: string[]) => splitParagraphs(lines.join('\n\n'));

describe('toTextPosition', () => {
  it('measures the share of characters, not of paragraphs', () => {
    const paragraphs = splitParagraphs(`${'a'.repeat(89)}\n${'b'.repeat(10)}`);

    expect(toTextPosition(paragraphs, { index: 1, fraction: 0 }).offsetPct).toBe(90);
  });

  it('limits the anchor to 80 code points without splitting a surrogate pair', () => {
    const paragraphs = splitParagraphs('🌊'.repeat(100));

    expect(toTextPosition(paragraphs, CHAPTER_START).anchorText).toBe('🌊'.repeat(80));
  });

  it('returns 0% for an empty chapter', () => {
    expect(toTextPosition([], CHAPTER_START)).toEqual({ offsetPct: 0 });
  });
});

describe('findParagraphPosition', () => {
  it('restores every paragraph from a single-precision offsetPct alone', () => {
    const paragraphs = toParagraphs(buildLines(4000));
    const indexes = paragraphs.map((_, index) => index);

    const restored = indexes.map((index) => {
      const { offsetPct } = toTextPosition(paragraphs, { index, fraction: 0 });
      return findParagraphPosition(paragraphs, { offsetPct: Math.fround(offsetPct) }).index;
    });

    expect(restored).toEqual(indexes);
  });

  it('restores the offset inside a paragraph', () => {
    const paragraphs = toParagraphs(buildLines(100));
    const saved = toTextPosition(paragraphs, { index: 45, fraction: 0.6 });

    expect(findParagraphPosition(paragraphs, saved)).toEqual({
      index: 45,
      fraction: expect.closeTo(0.6),
    });
  });

  it('finds the same paragraph after the author inserts 30 paragraphs above it', () => {
    const lines = buildLines(100);
    const saved = toTextPosition(toParagraphs(lines), { index: 45, fraction: 0 });
    const edited = toParagraphs([...buildLines(30, 'Inserted'), ...lines]);

    expect(findParagraphPosition(edited, saved).index).toBe(75);
  });

  it('finds the same paragraph after the author rewrites its ending', () => {
    const lines = buildLines(100);
    const saved = toTextPosition(toParagraphs(lines), { index: 45, fraction: 0 });
    lines[45] = 'Paragraph 45 follows the gulls instead.';

    expect(findParagraphPosition(toParagraphs(lines.slice(20)), saved).index).toBe(25);
  });

  it('distinguishes identical short paragraphs by the text that follows', () => {
    const lines = buildLines(50).flatMap((line) => ['“Yes.”', line]);
    const saved = toTextPosition(toParagraphs(lines), { index: 40, fraction: 0 });
    const edited = toParagraphs([...buildLines(30, 'Inserted'), ...lines]);

    expect(findParagraphPosition(edited, saved).index).toBe(70);
  });

  it('falls back to offsetPct when the anchor paragraph was deleted', () => {
    const paragraphs = toParagraphs(buildLines(100));

    const position = findParagraphPosition(paragraphs, {
      offsetPct: 50,
      anchorText: 'A deleted line.',
    });

    expect(position.index).toBe(50);
  });

  it('keeps 0% at the start after the author adds a new opening', () => {
    const lines = buildLines(10);
    const saved = toTextPosition(toParagraphs(lines), CHAPTER_START);

    expect(findParagraphPosition(toParagraphs(['A new opening.', ...lines]), saved)).toEqual(
      CHAPTER_START,
    );
  });
});

describe('findPositionAtPercent', () => {
  it('maps 100% to the end of the last paragraph', () => {
    expect(findPositionAtPercent(toParagraphs(buildLines(3)), 100)).toEqual({
      index: 2,
      fraction: 1,
    });
  });
});
