import { toPlainText } from '@/lib/text/emphasis';
import type { Paragraph } from '@/lib/text/paragraphs';

/**
 * Android's speech engine rejects 4,000 UTF-16 units or more. The limit is far lower so that
 * resuming or changing the speed in a long paragraph repeats only a few sentences.
 */
const MAX_UTTERANCE_LENGTH = 600;

/** Each matches the longest prefix that ends at one kind of boundary; the best kind comes first. */
const PREFIX_PATTERNS = [
  /^.*(?:[.!?…؟।]["'”’»)]*\s|[。！？][」』”]*)/s,
  /^.*[\s、，]/s,
  /^.*[^\uD800-\uDBFF]/s,
];

function getFirstUtterance(text: string): string {
  if (text.length <= MAX_UTTERANCE_LENGTH) return text;
  const head = text.slice(0, MAX_UTTERANCE_LENGTH);
  return PREFIX_PATTERNS.map((pattern) => pattern.exec(head)?.[0]).find(Boolean) ?? head;
}

/** Returns the paragraph's spoken text, without emphasis markers. A scene break is silent. */
export function splitUtterances(paragraph: Paragraph): string[] {
  if (paragraph.kind === 'sceneBreak') return [];
  const utterances: string[] = [];
  let remainingText = toPlainText(paragraph.source);
  while (remainingText.length > 0) {
    const utterance = getFirstUtterance(remainingText);
    utterances.push(utterance);
    remainingText = remainingText.slice(utterance.length);
  }
  return utterances;
}
