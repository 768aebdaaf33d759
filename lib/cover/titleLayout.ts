/** All lengths are in the units of a 200 × 300 cover. */
export const TITLE_BOX = { top: 30, width: 172, height: 112 } as const;
export const TITLE_LINE_HEIGHT = 1.22;

const MAX_FONT_SIZE = 25;
const MIN_FONT_SIZE = 9;
const SPACE_WIDTH = 0.24;

// Hangul, kana, Han, full-width forms and emoji: one em wide.
const FULL_WIDTH = /[\u1100-\u11ff\u2e80-\ud7af\uf900-\ufaff\uff00-\uff60\u{1f000}-\u{3ffff}]/u;
// A line may break after any kana or Han character, but not before closing punctuation.
const SEGMENT = /[\u3040-\u9fff][、。！？」』ー]*|[^\s\u3040-\u9fff]+|\s+/gu;

// Upper bounds of Literata SemiBold's advance widths, in ems. The first matching class applies.
const WIDTH_CLASSES: [RegExp, number][] = [
  [/\p{M}/u, 0],
  [FULL_WIDTH, 1.05],
  [/[MWÆŒЖШЩЮФМ—@%]/, 1.1],
  [/[mwæœжшщюфы]/, 0.96],
  [/[ijl.,:;'’!|]/, 0.36],
  [/[ftrsIJ()-]/, 0.48],
  [/[aceovxyzg]/, 0.58],
  [/\p{Lu}/u, 0.8],
  [/[\u0590-\u06ff]/, 0.58],
  [/[\u0900-\u109f]/, 0.9],
];
const DEFAULT_WIDTH = 0.66;

type TitleLayout = { fontSize: number; lines: string[] };

function measureText(text: string): number {
  let width = 0;
  for (const character of text) {
    if (character === ' ') width += SPACE_WIDTH;
    else width += WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
  }
  return width;
}

function wrapSegments(segments: string[], lineWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (segment !== ' ' && line !== '' && measureText(line + segment) > lineWidth) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}

/**
 * Finds the largest font size at which `title` fits the box with no word broken, and its lines.
 * Widths are estimated, not measured, so the lines are the same on every device and at every size.
 */
export function layOutTitle(title: string): TitleLayout {
  const words = title.trim().replace(/\s+/g, ' ').match(SEGMENT) ?? [];
  // A word too long for a line of the smallest size has to break between its letters.
  const segments = words.flatMap((word) =>
    measureText(word) * MIN_FONT_SIZE > TITLE_BOX.width
      ? (word.match(/\P{M}\p{M}*/gu) ?? [])
      : word,
  );
  const widestSegment = Math.max(...segments.map(measureText));

  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    if (widestSegment * fontSize > TITLE_BOX.width) continue;
    const lines = wrapSegments(segments, TITLE_BOX.width / fontSize);
    if (lines.length * fontSize * TITLE_LINE_HEIGHT <= TITLE_BOX.height) return { fontSize, lines };
  }
  return {
    fontSize: MIN_FONT_SIZE,
    lines: wrapSegments(segments, TITLE_BOX.width / MIN_FONT_SIZE),
  };
}
