import { MAX_CHAPTER_BODY_LENGTH } from '@/lib/text/limits';

import {
  buildChapterText,
  canMerge,
  countChapterWords,
  createSections,
  groupSections,
  type ImportChapter,
  type ImportSection,
  isIncluded,
  updateSections,
} from './importPreview';

const sections = createSections([
  { title: 'One', body: 'The tide\nwent out.' },
  { title: 'Two', body: 'It rained.' },
  { title: 'Three', body: 'Dawn.' },
]);

function buildTexts(editedSections: ImportSection[], shouldJoinLines = false) {
  return groupSections(editedSections)
    .filter(isIncluded)
    .map((chapter) => buildChapterText(chapter, shouldJoinLines));
}

function createChapter(body: string): ImportChapter {
  const section: ImportSection = {
    title: '',
    body,
    index: 0,
    wordCount: 1,
    length: body.length,
    placement: 'chapter',
  };
  return { section, mergedSections: [] };
}

describe('import preview', () => {
  it('renames one chapter', () => {
    const edited = updateSections(sections, [1], { title: 'Rain' });

    expect(buildTexts(edited).map(({ title }) => title)).toEqual(['One', 'Rain', 'Three']);
  });

  it('keeps a merged chapter’s title as a paragraph', () => {
    const edited = updateSections(sections, [2], { placement: 'merged' });

    expect(buildTexts(edited)[1]).toEqual({ title: 'Two', body: 'It rained.\n\nThree\n\nDawn.' });
  });

  it('counts the words of merged sections', () => {
    const edited = updateSections(sections, [2], { placement: 'merged' });

    expect(groupSections(edited).map(countChapterWords)).toEqual([4, 4]);
  });

  it('leaves out an excluded chapter', () => {
    const edited = updateSections(sections, [0], { placement: 'excluded' });

    expect(buildTexts(edited).map(({ title }) => title)).toEqual(['Two', 'Three']);
  });

  it('joins wrapped lines on request', () => {
    expect(buildTexts(sections, true)[0]?.body).toBe('The tide went out.');
  });

  it('refuses a merge that would pass the chapter length limit', () => {
    const half = createChapter('a'.repeat(MAX_CHAPTER_BODY_LENGTH / 2));

    expect(canMerge(half, half)).toBe(false);
  });
});
