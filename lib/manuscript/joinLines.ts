import { isSceneBreak } from '@/lib/text/paragraphs';
import { IDEOGRAPH_RANGES } from '@/lib/text/wordCount';

// Ideographs and full-width punctuation, between which a wrapped line has no space.
const UNSPACED_CHARACTER = `[${IDEOGRAPH_RANGES}\\u3001-\\u303f\\uff01-\\uff60]`;
const UNSPACED_END = new RegExp(`${UNSPACED_CHARACTER}$`, 'u');
const UNSPACED_START = new RegExp(`^${UNSPACED_CHARACTER}`, 'u');

function isProse(line: string): boolean {
  return line.trim() !== '' && !isSceneBreak(line);
}

function getSeparator(previousLine: string, line: string): string {
  const isIndented = line.search(/\S/) > previousLine.search(/\S/);
  if (!isProse(previousLine) || !isProse(line) || isIndented) return '\n';
  const isUnspaced =
    UNSPACED_END.test(previousLine.trimEnd()) && UNSPACED_START.test(line.trimStart());
  return isUnspaced ? '' : ' ';
}

/** Unwraps hard-wrapped text. A blank line, a scene break or a deeper indent ends a paragraph. */
export function joinWrappedLines(body: string): string {
  const lines = body.split(/\r\n?|\n/);
  return lines
    .map(
      (line, index) =>
        (index === 0 ? '' : getSeparator(lines[index - 1] ?? '', line)) + line.trim(),
    )
    .join('');
}
