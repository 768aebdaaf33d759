import { diffArrays } from 'diff';

import { splitParagraphs } from '@/lib/text/paragraphs';
import { isInsideSurrogatePair } from '@/lib/text/unicode';
import { IDEOGRAPH_RANGES } from '@/lib/text/wordCount';

import { findChangedRange } from './textRange';

/** A run of consecutive paragraphs that differs between two texts. Either side may be empty. */
export type Passage = { oldText: string; newText: string };

export type Segment = { kind: 'unchanged' | 'removed' | 'added'; text: string };

// A diff costs the input length times the edit count. Past these bounds the result is coarser.
const MAX_PARAGRAPH_EDIT_COUNT = 600;
const MAX_WORD_EDIT_COUNT = 200;
const MAX_WORD_DIFF_LENGTH = 20_000;

const CONTEXT_LENGTH = 60;
const MAX_CHANGE_LENGTH = 3_000;

const TOKEN_PATTERN = new RegExp(`[${IDEOGRAPH_RANGES}]|\\s+|[^\\s${IDEOGRAPH_RANGES}]+`, 'gu');

function listParagraphSources(text: string): string[] {
  return splitParagraphs(text).map((paragraph) => paragraph.source);
}

/** Compares by paragraph. `diffPassage` adds word detail, for the passages on screen only. */
export function findDifferingPassages(oldText: string, newText: string): Passage[] {
  const changes = diffArrays(listParagraphSources(oldText), listParagraphSources(newText), {
    maxEditLength: MAX_PARAGRAPH_EDIT_COUNT,
  });
  if (!changes) return [{ oldText, newText }];

  const passages: Passage[] = [];
  let passage: Passage | null = null;
  for (const change of changes) {
    if (!change.added && !change.removed) {
      passage = null;
      continue;
    }
    if (!passage) {
      passage = { oldText: '', newText: '' };
      passages.push(passage);
    }
    passage[change.added ? 'newText' : 'oldText'] += change.value.join('\n');
  }
  return passages;
}

/** Merges changes that only a space separates, so that a replaced phrase reads as one. */
function mergeAdjacentChanges(segments: Segment[]): Segment[] {
  const merged: Segment[] = [];
  let change: { removed: Segment; added: Segment } | null = null;
  for (const [index, segment] of segments.entries()) {
    const isInnerSpace = segment.text === ' ' && change !== null && index < segments.length - 1;
    if (segment.kind === 'unchanged' && !isInnerSpace) {
      change = null;
      merged.push(segment);
      continue;
    }
    if (!change) {
      change = { removed: { kind: 'removed', text: '' }, added: { kind: 'added', text: '' } };
      merged.push(change.removed, change.added);
    }
    if (segment.kind !== 'added') change.removed.text += segment.text;
    if (segment.kind !== 'removed') change.added.text += segment.text;
  }
  return merged;
}

function diffWords({ oldText, newText }: Passage): Segment[] | undefined {
  if (oldText.length + newText.length > MAX_WORD_DIFF_LENGTH) return undefined;
  const changes = diffArrays(
    oldText.match(TOKEN_PATTERN) ?? [],
    newText.match(TOKEN_PATTERN) ?? [],
    {
      maxEditLength: MAX_WORD_EDIT_COUNT,
    },
  );
  if (!changes) return undefined;
  const segments = changes.map(({ added, removed, value }): Segment => {
    const changedKind = added ? 'added' : 'removed';
    return { kind: added || removed ? changedKind : 'unchanged', text: value.join('') };
  });
  return mergeAdjacentChanges(segments);
}

/** Marks everything between the common prefix and the common suffix as one change. */
function diffEnds({ oldText, newText }: Passage): Segment[] {
  const { start, end } = findChangedRange(oldText, newText);
  return [
    { kind: 'unchanged', text: oldText.slice(0, start) },
    { kind: 'removed', text: oldText.slice(start, end) },
    { kind: 'added', text: newText.slice(start, end + newText.length - oldText.length) },
    { kind: 'unchanged', text: oldText.slice(end) },
  ];
}

/** Moves `offset` back to the start of its word, or of its code point in text without spaces. */
function alignOffset(text: string, offset: number): number {
  const wordStart = text.lastIndexOf(' ', offset) + 1;
  if (offset - wordStart < CONTEXT_LENGTH / 3) return wordStart;
  return isInsideSurrogatePair(text, offset) ? offset - 1 : offset;
}

function elideMiddle(text: string, headLength: number, tailLength: number): string {
  if (text.length <= headLength + tailLength + CONTEXT_LENGTH) return text;
  const head = headLength === 0 ? '' : text.slice(0, alignOffset(text, headLength));
  const tail = tailLength === 0 ? '' : text.slice(alignOffset(text, text.length - tailLength));
  return `${head}… ${tail}`;
}

/** Returns the changed words of `passage` with a little unchanged text around each change. */
export function diffPassage(passage: Passage): Segment[] {
  const segments = (diffWords(passage) ?? diffEnds(passage)).filter(({ text }) => text !== '');
  return segments.map(({ kind, text }, index) => {
    if (kind !== 'unchanged') {
      return { kind, text: elideMiddle(text, MAX_CHANGE_LENGTH / 2, MAX_CHANGE_LENGTH / 2) };
    }
    const headLength = index === 0 ? 0 : CONTEXT_LENGTH;
    const tailLength = index === segments.length - 1 ? 0 : CONTEXT_LENGTH;
    return { kind, text: elideMiddle(text, headLength, tailLength) };
  });
}

/** Returns the segments of one of the two texts. */
export function selectSide(segments: Segment[], changedKind: 'removed' | 'added'): Segment[] {
  return segments.filter(({ kind }) => kind === 'unchanged' || kind === changedKind);
}
