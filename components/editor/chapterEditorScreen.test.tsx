import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MAX_CHAPTER_BODY_LENGTH } from '@/lib/text/limits';
import {
  createServedWork,
  failDraftWrites,
  getBodyInput,
  openEditor,
  OPENING,
  storeUnreadableDraft,
  typeBody,
} from '@/test/editorFixtures';
import { pressButton } from '@/test/press';
import { renderRoute, setOnline } from '@/test/render';
import { buildUser } from '@/test/users';

function selectBodyRange(start: number, end: number) {
  fireEvent(getBodyInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

describe('saving', () => {
  it('pushes the typed title and text without a manual save', async () => {
    const served = createServedWork();
    await openEditor(served);

    fireEvent.changeText(screen.getByLabelText('Chapter title'), 'Ebb');
    typeBody('It rained.');

    await waitFor(() => expect(served.chapter).toMatchObject({ title: 'Ebb', body: 'It rained.' }));
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('shows Saved locally and the new word count while offline', async () => {
    const served = createServedWork();
    await openEditor(served);
    served.api.setReachable(false);
    await setOnline(false);

    typeBody('It rained.');

    expect(await screen.findByText('Saved locally')).toBeOnTheScreen();
    expect(screen.getByText('Chapter 1 · 2 words')).toBeOnTheScreen();
  });

  it('warns when the device write fails', async () => {
    await openEditor(createServedWork());
    typeBody('It rained.');
    const restoreWrites = failDraftWrites();

    fireEvent(getBodyInput(), 'blur');

    const notice = await screen.findByText(/latest changes aren’t saved/).finally(restoreWrites);
    expect(notice).toBeOnTheScreen();
  });

  it('names the limit and keeps the text when the chapter is too long', async () => {
    const body = '雾'.repeat(MAX_CHAPTER_BODY_LENGTH + 1);
    await openEditor(createServedWork());

    typeBody(body);

    expect(await screen.findByText(/up to 500,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText('Chapter 1 · 500,001 words')).toBeOnTheScreen();
  });

  it('refuses a chapter that the work does not have', async () => {
    const { api, workId } = createServedWork();

    await renderRoute(`/write/${workId}/chapter/unknown`, { api });

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
  });
});

it('opens the synced text once an unreadable draft is discarded', async () => {
  const served = createServedWork();
  const user = buildUser();
  await storeUnreadableDraft(user, served);
  await renderRoute(served.editorPath, { api: served.api, user });
  await screen.findByText('Your latest changes can’t be read.');

  await pressButton('Discard those changes');
  await pressButton('Discard');

  await waitFor(() => expect(getBodyInput().props.defaultValue).toBe(OPENING));
});

it.each([
  ['shows the chapter list on a tablet', 834, 1],
  ['hides the chapter list on a phone in landscape', 390, 0],
])('%s', async (_, height, expectedCount) => {
  const originalWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...originalWindow, width: 844, height } });

  await openEditor(createServedWork());
  const addButtons = screen.queryAllByRole('button', { name: 'Add chapter' });
  Dimensions.set({ window: originalWindow });

  expect(addButtons).toHaveLength(expectedCount);
});

it('joins the lines of a pasted title', async () => {
  await openEditor(createServedWork());

  fireEvent.changeText(screen.getByLabelText('Chapter title'), 'High\r\nWater\n');

  expect(screen.getByLabelText('Chapter title')).toHaveDisplayValue('High Water');
});

describe('the body input', () => {
  it('receives a toolbar edit as its value and selection', async () => {
    await openEditor(createServedWork());
    selectBodyRange(4, 8);

    await pressButton('Italic');

    expect(getBodyInput().props).toMatchObject({
      value: 'The *tide* went out.',
      selection: { start: 4, end: 10 },
    });
  });

  it('is uncontrolled again once the author types', async () => {
    await openEditor(createServedWork());
    await pressButton('Scene break');

    typeBody(`${OPENING}\n\n* * *\n\nD`);

    expect(getBodyInput().props.value).toBeUndefined();
    expect(getBodyInput().props.selection).toBeUndefined();
  });

  it('returns to the opening text on Undo', async () => {
    await openEditor(createServedWork());
    typeBody('It rained.');

    await pressButton('Undo');

    expect(getBodyInput().props.value).toBe(OPENING);
  });

  it('carries the typed text when the text settings change', async () => {
    await openEditor(createServedWork());
    typeBody('It rained.');
    await pressButton('Chapter options');
    await pressButton('Text and theme');

    fireEvent.press(await screen.findByRole('radio', { name: 'Sepia' }));

    await waitFor(() => expect(getBodyInput()).toHaveStyle({ color: '#43342A' }));
    expect(getBodyInput().props.defaultValue).toBe('It rained.');
  });

  it('runs right to left for an Arabic work', async () => {
    await openEditor(createServedWork({ language: 'ar' }));

    expect(getBodyInput()).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  });
});

describe('find and replace', () => {
  async function findAndEnterReplacement(query: string, replacement: string) {
    await openEditor(createServedWork({ chapters: [{ body: 'Ash fell on ash.' }] }));
    await pressButton('Find and replace');
    fireEvent.changeText(screen.getByLabelText('Find'), query);
    fireEvent.changeText(screen.getByLabelText('Replace with'), replacement);
    await screen.findByText('1 of 2');
  }

  it('selects the last match when stepping back from the first', async () => {
    await findAndEnterReplacement('ash', '');

    await pressButton('Previous match');

    expect(getBodyInput().props.selection).toEqual({ start: 12, end: 15 });
  });

  it('moves past a replacement that contains the query', async () => {
    await findAndEnterReplacement('ash', 'ashes');

    await pressButton('Replace');
    await pressButton('Replace');

    expect(getBodyInput().props.value).toBe('ashes fell on ashes.');
  });

  it('undoes Replace all in one step', async () => {
    await findAndEnterReplacement('ash', 'snow');
    await pressButton('Replace all');
    expect(getBodyInput().props.value).toBe('snow fell on snow.');

    await pressButton('Undo');

    expect(getBodyInput().props.value).toBe('Ash fell on ash.');
  });
});

it('previews unsaved text through the reader’s renderer', async () => {
  await openEditor(createServedWork());
  typeBody('She *ran*.');

  await pressButton('Preview');

  expect(await screen.findByText('She ran.')).toBeOnTheScreen();
});
