import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { BodyEditor } from '@/lib/editor/bodyEditor';
import {
  findMatches,
  findMatchIndexFrom,
  replaceAllMatches,
  type FindQuery,
} from '@/lib/editor/findReplace';
import { createCursor, replaceRange } from '@/lib/editor/textRange';

export function useFindReplace(editor: BodyEditor) {
  const [query, setQuery] = useState<FindQuery>({ text: '', isCaseSensitive: false });
  const [searchOffset, setSearchOffset] = useState(0);
  const text = useStore(editor.store, (state) => state.snapshotText);
  const matches = useMemo(() => findMatches(text, query), [text, query]);
  const matchIndex = findMatchIndexFrom(matches, searchOffset);

  // `matches` lags behind typing, so each action searches the editor's current text again.
  function findCurrentMatch(step: number) {
    const currentMatches = findMatches(editor.getTextState().text, query);
    return currentMatches.at(
      (findMatchIndexFrom(currentMatches, searchOffset) + step) % currentMatches.length,
    );
  }

  /** Selects the match `step` positions from the current one, wrapping at both ends. */
  function selectMatch(step: -1 | 0 | 1): void {
    const match = findCurrentMatch(step);
    if (!match) return;
    setSearchOffset(match.start);
    editor.applyEdit((state) => ({ text: state.text, selection: match }));
  }

  function replaceMatch(replacement: string): void {
    const match = findCurrentMatch(0);
    if (!match) return;
    const end = match.start + replacement.length;
    setSearchOffset(end);
    editor.applyEdit((state) => ({
      text: replaceRange(state.text, match, replacement),
      selection: { start: match.start, end },
    }));
  }

  /** Returns the number of replacements. */
  function replaceAll(replacement: string): number {
    const currentMatches = findMatches(editor.getTextState().text, query);
    editor.applyEdit((state) => ({
      text: replaceAllMatches(state.text, query, replacement),
      selection: createCursor(currentMatches[0]?.start ?? state.selection.start),
    }));
    return currentMatches.length;
  }

  return { query, setQuery, text, matches, matchIndex, selectMatch, replaceMatch, replaceAll };
}
