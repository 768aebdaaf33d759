import { isInsideSurrogatePair } from '@/lib/text/unicode';

/** UTF-16 offsets, as a `TextInput` reports its selection. */
export type TextRange = { start: number; end: number };

export type TextState = { text: string; selection: TextRange };

export function createCursor(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function replaceRange(text: string, range: TextRange, replacement: string): string {
  return text.slice(0, range.start) + replacement + text.slice(range.end);
}

/** Returns the shortest range of `text` outside of which it equals `otherText`. */
export function findChangedRange(text: string, otherText: string): TextRange {
  const sharedLength = Math.min(text.length, otherText.length);
  let start = 0;
  while (start < sharedLength && text[start] === otherText[start]) start += 1;

  const lengthDifference = otherText.length - text.length;
  const minEnd = start + text.length - sharedLength;
  let end = text.length;
  while (end > minEnd && text[end - 1] === otherText[end - 1 + lengthDifference]) end -= 1;

  return {
    start: isInsideSurrogatePair(text, start) ? start - 1 : start,
    end: isInsideSurrogatePair(text, end) ? end + 1 : end,
  };
}
