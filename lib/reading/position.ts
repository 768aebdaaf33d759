import type { Paragraph } from '@/lib/text/paragraphs';
import { truncateCodePoints } from '@/lib/text/unicode';

/** A location in one rendering of a chapter. `fraction` (0 to 1) is the offset inside the paragraph. */
export type ParagraphPosition = { index: number; fraction: number };

/** A location that is independent of font, screen size and later edits. */
export type TextPosition = { offsetPct: number; anchorText?: string };

export const CHAPTER_START: ParagraphPosition = { index: 0, fraction: 0 };
export const FINISHED_PCT = 100;

const ANCHOR_LENGTH = 80;
/** A shorter common prefix is a coincidence, not an edited paragraph. */
const MIN_ANCHOR_MATCH_LENGTH = 20;
/** Absorbs floating-point error in `offsetPct`, which would otherwise select the previous paragraph. */
const CHARACTER_TOLERANCE = 0.1;

function getTextLength(paragraphs: Paragraph[]): number {
  return paragraphs.at(-1)?.end ?? 0;
}

/** Runs on into the following paragraphs, because a short line such as "Yes." is not unique. */
function getAnchorText(paragraphs: Paragraph[], index: number): string {
  const lines: string[] = [];
  let length = 0;
  for (const { source } of paragraphs.slice(index, index + ANCHOR_LENGTH)) {
    lines.push(truncateCodePoints(source, ANCHOR_LENGTH));
    length += source.length;
    if (length >= ANCHOR_LENGTH) break;
  }
  return truncateCodePoints(lines.join('\n'), ANCHOR_LENGTH);
}

export function toTextPosition(paragraphs: Paragraph[], position: ParagraphPosition): TextPosition {
  const paragraph = paragraphs[position.index];
  if (!paragraph) return { offsetPct: 0 };
  const offset = paragraph.start + position.fraction * (paragraph.end - paragraph.start);
  return {
    offsetPct: (offset / getTextLength(paragraphs)) * FINISHED_PCT,
    anchorText: getAnchorText(paragraphs, position.index),
  };
}

export function findPositionAtPercent(
  paragraphs: Paragraph[],
  offsetPct: number,
): ParagraphPosition {
  const offset = (offsetPct / FINISHED_PCT) * getTextLength(paragraphs);
  const index = paragraphs.findIndex(({ end }) => end > offset + CHARACTER_TOLERANCE);
  const paragraph = paragraphs[index];
  if (!paragraph) return { index: Math.max(0, paragraphs.length - 1), fraction: 1 };
  const offsetInParagraph = offset - paragraph.start;
  if (offsetInParagraph <= CHARACTER_TOLERANCE) return { index, fraction: 0 };
  return { index, fraction: offsetInParagraph / (paragraph.end - paragraph.start) };
}

function getCommonPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return length;
}

/** Returns the index of the longest match for `anchorText`; among equals, the one nearest `estimatedIndex`. */
function findAnchorIndex(paragraphs: Paragraph[], anchorText: string, estimatedIndex: number) {
  const [firstLine = ''] = anchorText.split('\n');
  const requiredPrefix = firstLine.slice(0, MIN_ANCHOR_MATCH_LENGTH);
  const candidates = paragraphs.flatMap(({ source }, index) => {
    if (!source.startsWith(requiredPrefix)) return [];
    const matchLength = getCommonPrefixLength(anchorText, getAnchorText(paragraphs, index));
    return [{ index, matchLength, distance: Math.abs(index - estimatedIndex) }];
  });
  candidates.sort(
    (first, second) => second.matchLength - first.matchLength || first.distance - second.distance,
  );
  return candidates[0]?.index;
}

/** Resolves a saved position in the current text, which the author may have edited since. */
export function findParagraphPosition(
  paragraphs: Paragraph[],
  saved: TextPosition,
): ParagraphPosition {
  if (saved.offsetPct === 0) return CHAPTER_START;
  const estimate = findPositionAtPercent(paragraphs, saved.offsetPct);
  if (!saved.anchorText || getAnchorText(paragraphs, estimate.index) === saved.anchorText) {
    return estimate;
  }
  const index = findAnchorIndex(paragraphs, saved.anchorText, estimate.index);
  return index === undefined ? estimate : { index, fraction: 0 };
}
