import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import * as paragraphs from '@/lib/text/paragraphs';
import * as wordCount from '@/lib/text/wordCount';
import { createServedWork, typeBody } from '@/test/editorFixtures';
import { renderWithProviders } from '@/test/render';

import { ChapterEditorScreen } from './chapterEditorScreen';

const BODY = 'The tide went out and stayed out today.\n\n'.repeat(10_000);

/** Opens an 80,000-word chapter and types the first character, which changes the badge and Undo. */
async function startTyping() {
  const { api, workId, chapter } = createServedWork({ chapters: [{ body: BODY }] });
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="editor" onRender={onRender}>
      <ChapterEditorScreen workId={workId} chapterId={chapter.id} />
    </Profiler>,
    { api },
  );
  await screen.findByLabelText('Chapter text');
  typeBody(`${BODY}A`);
  return onRender;
}

/** Synchronous, so no autosave can run between the keystrokes, however slow the machine. */
function typeCharacters(characterCount: number) {
  for (let count = 1; count <= characterCount; count += 1) typeBody(BODY + 'a'.repeat(count));
}

describe('a keystroke', () => {
  it('re-renders no component', async () => {
    const onRender = await startTyping();
    onRender.mockClear();

    typeCharacters(20);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('parses, counts and stores nothing', async () => {
    await startTyping();
    const slowFunctions = [
      jest.spyOn(paragraphs, 'splitParagraphs'),
      jest.spyOn(wordCount, 'countWords'),
      jest.mocked(AsyncStorage.setItem).mockClear(),
    ];

    typeCharacters(20);

    expect(slowFunctions.map(({ mock }) => mock.calls.length)).toEqual([0, 0, 0]);
  });
});
