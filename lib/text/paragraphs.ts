export type Paragraph = {
  kind: 'text' | 'sceneBreak';
  /** The trimmed line with its emphasis markers, equal to `body.slice(start, end)`. */
  source: string;
  start: number;
  end: number;
};

export const SCENE_BREAK = '* * *';

const LINE_PATTERN = /\S[^\r\n]*/g;
const SCENE_BREAK_PATTERN = /^([*-])(?:[ \t]*\1){2,}$/;

export function isSceneBreak(line: string): boolean {
  return SCENE_BREAK_PATTERN.test(line.trim());
}

/**
 * Returns one paragraph per non-empty line, with UTF-16 offsets into `body`. Emphasis is left
 * unparsed, so that a long chapter pays for it only in the paragraphs on screen.
 */
export function splitParagraphs(body: string): Paragraph[] {
  return Array.from(body.matchAll(LINE_PATTERN), (match) => {
    const source = match[0].trimEnd();
    return {
      kind: isSceneBreak(source) ? 'sceneBreak' : 'text',
      source,
      start: match.index,
      end: match.index + source.length,
    };
  });
}
