import type { ChapterText } from '@/lib/sync/types';
import { toPlainText } from '@/lib/text/emphasis';
import { MAX_CHAPTER_BODY_LENGTH } from '@/lib/text/limits';
import { splitParagraphs } from '@/lib/text/paragraphs';
import { countCodePoints, truncateCodePoints } from '@/lib/text/unicode';
import { countWords } from '@/lib/text/wordCount';

import { joinWrappedLines } from './joinLines';

/** A part of the file as the server split it. Edits only set fields, so each can be reversed. */
export type ImportSection = ChapterText & {
  index: number;
  wordCount: number;
  length: number;
  placement: 'chapter' | 'merged' | 'excluded';
};

export type SectionChanges = Partial<Pick<ImportSection, 'title' | 'placement'>>;

/** A row of the preview: the section that starts a chapter and those merged into it. */
export type ImportChapter = { section: ImportSection; mergedSections: ImportSection[] };

const PARAGRAPH_SEPARATOR = '\n\n';
const EXCERPT_LENGTH = 300;

export function createSections(chapters: ChapterText[]): ImportSection[] {
  return chapters.map(({ title, body }, index) => ({
    title,
    body,
    index,
    wordCount: countWords(body),
    length: countCodePoints(body),
    placement: 'chapter',
  }));
}

export function updateSections(
  sections: ImportSection[],
  indexes: number[],
  changes: SectionChanges,
): ImportSection[] {
  return sections.map((section) =>
    indexes.includes(section.index) ? { ...section, ...changes } : section,
  );
}

export function groupSections(sections: ImportSection[]): ImportChapter[] {
  const chapters: ImportChapter[] = [];
  for (const section of sections) {
    const previous = chapters.at(-1);
    if (section.placement === 'merged' && previous) {
      previous.mergedSections.push(section);
    } else {
      chapters.push({ section, mergedSections: [] });
    }
  }
  return chapters;
}

export function isIncluded(chapter: ImportChapter): boolean {
  return chapter.section.placement !== 'excluded';
}

export function countChapterWords({ section, mergedSections }: ImportChapter): number {
  return mergedSections.reduce(
    (sum, merged) => sum + countWords(merged.title) + merged.wordCount,
    section.wordCount,
  );
}

function measureAsMerged(sections: ImportSection[]): number {
  const separatorsLength = 2 * PARAGRAPH_SEPARATOR.length;
  return sections.reduce(
    (sum, { title, length }) => sum + countCodePoints(title) + length + separatorsLength,
    0,
  );
}

/** Returns whether `chapter` can be appended to `previous` within the chapter length limit. */
export function canMerge(previous: ImportChapter, chapter: ImportChapter): boolean {
  const appended = [...previous.mergedSections, chapter.section, ...chapter.mergedSections];
  return previous.section.length + measureAsMerged(appended) <= MAX_CHAPTER_BODY_LENGTH;
}

/** A merged section's title becomes a paragraph, so that merging drops no text. */
export function buildChapterText(
  { section, mergedSections }: ImportChapter,
  shouldJoinLines: boolean,
): ChapterText {
  const parts = [section.body, ...mergedSections.flatMap(({ title, body }) => [title, body])];
  const body = parts.filter((part) => part !== '').join(PARAGRAPH_SEPARATOR);
  return { title: section.title, body: shouldJoinLines ? joinWrappedLines(body) : body };
}

/** Returns the opening of `body` as plain text, one paragraph a line. */
export function buildExcerpt(body: string, shouldJoinLines: boolean): string {
  const opening = truncateCodePoints(body, EXCERPT_LENGTH);
  return splitParagraphs(shouldJoinLines ? joinWrappedLines(opening) : opening)
    .filter(({ kind }) => kind === 'text')
    .map(({ source }) => toPlainText(source))
    .join('\n');
}
