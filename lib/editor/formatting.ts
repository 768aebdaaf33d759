import { parseSpans } from '@/lib/text/emphasis';
import { SCENE_BREAK, splitParagraphs } from '@/lib/text/paragraphs';

import { createCursor, replaceRange, type TextRange, type TextState } from './textRange';

type EmphasisStyle = 'italic' | 'bold';

const MARKERS: Record<EmphasisStyle, string> = { italic: '*', bold: '**' };
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}'’]/u;
const MARKER_CHARACTER = /[*_]/;

function expandRange(text: string, range: TextRange, pattern: RegExp): TextRange {
  let { start, end } = range;
  while (pattern.test(text.charAt(start - 1))) start -= 1;
  while (pattern.test(text.charAt(end))) end += 1;
  return { start, end };
}

/** A run of one marker is italic, of two is bold, and of three is both. */
function hasStyle(markerCount: number, style: EmphasisStyle): boolean {
  return style === 'italic' ? markerCount % 2 === 1 : markerCount >= 2;
}

/** Returns whether the markers at both ends of `source` enclose all of it in `style`. */
function isEmphasized(source: string, style: EmphasisStyle): boolean {
  const leadingCount = source.search(/[^*_]/);
  const trailingCount =
    source.length - expandRange(source, createCursor(source.length), MARKER_CHARACTER).start;
  const hasOuterMarkers =
    leadingCount > 0 && hasStyle(Math.min(leadingCount, trailingCount), style);
  return hasOuterMarkers && parseSpans(source).every((span) => span[style]);
}

/** Emphasis cannot cross a line or touch whitespace, so each trimmed line gets its own markers. */
function toggleRange(text: string, selection: TextRange, style: EmphasisStyle): TextState {
  const marker = MARKERS[style];
  const range = expandRange(text, selection, MARKER_CHARACTER);
  const source = text.slice(range.start, range.end);
  const lines = splitParagraphs(source).filter((line) => line.kind === 'text');
  const isRemoving = lines.every((line) => isEmphasized(line.source, style));

  let replacement = '';
  let offset = 0;
  for (const line of lines) {
    replacement += source.slice(offset, line.start);
    if (isRemoving) {
      replacement += line.source.slice(marker.length, -marker.length);
    } else {
      replacement += isEmphasized(line.source, style) ? line.source : marker + line.source + marker;
    }
    offset = line.end;
  }
  replacement += source.slice(offset);

  return {
    text: replaceRange(text, range, replacement),
    selection: { start: range.start, end: range.start + replacement.length },
  };
}

function toggleAtCursor(text: string, cursor: number, style: EmphasisStyle): TextState {
  const marker = MARKERS[style];
  const markerRun = expandRange(text, createCursor(cursor), /\*/);
  const countBefore = cursor - markerRun.start;
  const countAfter = markerRun.end - cursor;

  const isInEmptyPair = countBefore === countAfter && hasStyle(countAfter, style);
  if (isInEmptyPair) {
    const pair = { start: cursor - marker.length, end: cursor + marker.length };
    return { text: replaceRange(text, pair, ''), selection: createCursor(pair.start) };
  }

  const isBeforeClosingMarker =
    countBefore === 0 &&
    hasStyle(countAfter, style) &&
    !WORD_CHARACTER.test(text.charAt(markerRun.end));
  if (isBeforeClosingMarker) {
    // Keyboards add a space after a suggested word, and a marker after a space would not close.
    const spaces = { start: expandRange(text, createCursor(cursor), / /).start, end: cursor };
    const replacement = marker + text.slice(spaces.start, spaces.end);
    return {
      text: replaceRange(text, { start: spaces.start, end: cursor + marker.length }, replacement),
      selection: createCursor(cursor + marker.length),
    };
  }

  const word = expandRange(text, createCursor(cursor), WORD_CHARACTER);
  if (word.start < cursor && cursor < word.end) return toggleRange(text, word, style);

  return {
    text: replaceRange(text, createCursor(cursor), marker + marker),
    selection: createCursor(cursor + marker.length),
  };
}

/**
 * Adds or removes `style` on the selection. Without a selection it acts on the word around the
 * cursor, opens an empty pair of markers to type into, or steps out of that pair.
 */
export function toggleEmphasis({ text, selection }: TextState, style: EmphasisStyle): TextState {
  return selection.start === selection.end
    ? toggleAtCursor(text, selection.start, style)
    : toggleRange(text, selection, style);
}

/** Inserts a scene break after the selection, with one blank line on each side. */
export function insertSceneBreak({ text, selection }: TextState): TextState {
  const gap = expandRange(text, createCursor(selection.end), /\s/);
  const replacement = `${gap.start === 0 ? '' : '\n\n'}${SCENE_BREAK}\n\n`;
  return {
    text: replaceRange(text, gap, replacement),
    selection: createCursor(gap.start + replacement.length),
  };
}
