import MarkdownIt from 'markdown-it';
import cjkFriendlyPlugin from 'markdown-it-cjk-friendly';

export type Span = { text: string; italic: boolean; bold: boolean };

// The `zero` preset keeps lists, links, code, entities and HTML literal. The plugin lets a marker
// close beside CJK punctuation, where CommonMark would require a space.
const parser = new MarkdownIt('zero').enable(['emphasis', 'escape']).use(cjkFriendlyPlugin);

const MARKUP_PATTERN = /[*_\\]/;

function appendSpan(spans: Span[], span: Span): void {
  const previous = spans.at(-1);
  if (previous?.italic === span.italic && previous.bold === span.bold) {
    previous.text += span.text;
  } else {
    spans.push(span);
  }
}

/** Parses one paragraph's `source` into non-empty spans, merging neighbors of equal style. */
export function parseSpans(source: string): Span[] {
  if (source !== '' && !MARKUP_PATTERN.test(source)) {
    return [{ text: source, italic: false, bold: false }];
  }
  const spans: Span[] = [];
  let italicDepth = 0;
  let boldDepth = 0;
  for (const token of parser.parseInline(source, {})[0]?.children ?? []) {
    if (token.tag === 'em') {
      italicDepth += token.nesting;
    } else if (token.tag === 'strong') {
      boldDepth += token.nesting;
    } else if (token.content !== '') {
      appendSpan(spans, { text: token.content, italic: italicDepth > 0, bold: boldDepth > 0 });
    }
  }
  return spans;
}

/** Returns one paragraph's `source` without emphasis markers and backslash escapes. */
export function toPlainText(source: string): string {
  return parseSpans(source)
    .map((span) => span.text)
    .join('');
}
