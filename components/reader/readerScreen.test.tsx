import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readerThemes } from '@/lib/theme/readerThemes';
import { createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { createSerial, openChapter } from '@/test/readerFixtures';
import { renderRoute, setOnline } from '@/test/render';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** An open sheet hides the text behind it from screen readers, and so from queries. */
const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('Reader text', () => {
  it('mounts only the paragraphs near the viewport', async () => {
    await openChapter(1);

    expect(screen.getByText('Line 1.0 of the tide log.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('paragraph').length).toBeLessThan(30);
  });

  it('sets an Arabic work right to left', async () => {
    await openChapter(1, createSerial({ language: 'ar' }));

    expect(screen.getAllByTestId('paragraph')[0]).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('keeps the screen awake', async () => {
    await openChapter(1);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('shows content warnings before the first chapter and not again', async () => {
    await openChapter(1, createSerial({ warnings: ['violence'] }));
    expect(screen.getByText('Violence')).toBeOnTheScreen();

    await pressButton('Next chapter');

    await screen.findByText('Line 2.0 of the tide log.');
    expect(screen.queryByText('Content warnings')).not.toBeOnTheScreen();
  });

  it('hides the bars on a tap', async () => {
    await openChapter(1);

    fireEvent.press(screen.getByText('Line 1.0 of the tide log.'));

    expect(screen.queryByRole('button', { name: 'Chapters' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Show reading controls/ })).toBeOnTheScreen();
  });

  it('ends the last chapter with Rate and Save', async () => {
    await openChapter(3);

    expect(screen.getByRole('button', { name: 'Rate' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next chapter' })).toBeDisabled();
  });
});

describe('Chapter drawer', () => {
  it('opens on a swipe to the left and marks the current chapter', async () => {
    await openChapter(2);
    const swipe = { translationX: -200, velocityX: -900 };

    await act(async () =>
      fireGestureHandler(getByGestureTestId('chapter-drawer-swipe'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, ...swipe },
        { state: State.END, ...swipe },
      ]),
    );

    // The drawer exposes its content through animated props, which Jest does not apply.
    expect(await screen.findByLabelText(/^Part 2, Reading now/, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('Reader settings', () => {
  it('applies a theme to the page and the text at once', async () => {
    await openChapter(1);
    await pressButton('Reading settings');

    fireEvent.press(await screen.findByRole('radio', { name: 'Sepia' }));

    expect(screen.getByTestId('reader-page', INCLUDE_HIDDEN)).toHaveStyle({
      backgroundColor: readerThemes.sepia.page,
    });
    expect(screen.getAllByTestId('paragraph', INCLUDE_HIDDEN)[0]).toHaveStyle({
      color: readerThemes.sepia.text,
    });
  });

  it.each([
    { button: 'Larger text', expectedSize: 28 },
    { button: 'Smaller text', expectedSize: 12 },
  ])('stops "$button" at $expectedSize pt', async ({ button, expectedSize }) => {
    await openChapter(1);
    await pressButton('Reading settings');

    const stepButton = await screen.findByRole('button', { name: button });
    for (let count = 0; count < 6; count += 1) fireEvent.press(stepButton);

    expect(screen.getAllByTestId('paragraph', INCLUDE_HIDDEN)[0]).toHaveStyle({
      fontSize: expectedSize,
    });
  });
});

describe('Reader failures', () => {
  it('opens the prefetched next chapter offline', async () => {
    const { api } = await openChapter(1);
    await waitFor(() => expect(api.getRequests('get', '/chapters/{id}')).toHaveLength(2));
    api.setReachable(false);
    await setOnline(false);

    await pressButton('Next chapter');

    expect(await screen.findByText('Line 2.0 of the tide log.')).toBeOnTheScreen();
  });

  it('says that a chapter is not on the device when offline', async () => {
    const { api } = await openChapter(2);
    api.setReachable(false);
    await setOnline(false);

    await pressButton('Previous chapter');

    expect(await screen.findByText(/“Part 1” isn’t on this device yet/)).toBeOnTheScreen();
  });

  it('loads the chapter on Retry after a server error', async () => {
    const { api, serial } = createSerial();
    api.on('get', '/chapters/{id}', () => {
      throw createProblem('internal_error');
    });
    await renderRoute(serial.getChapterPath(3), { api });
    await screen.findByRole('button', { name: 'Retry' });
    api.on('get', '/chapters/{id}', serial.getChapter(3));

    await pressButton('Retry');

    expect(await screen.findByText('Line 3.0 of the tide log.')).toBeOnTheScreen();
  });

  it('refuses a link to an unpublished chapter', async () => {
    const { api, serial } = createSerial();
    const path = serial.getChapterPath(2);
    serial.unpublishChapter(2);

    await renderRoute(path, { api });

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
  });
});

describe('A link to a chapter that the cached work does not list', () => {
  async function publishAfterCaching() {
    const { api, serial } = createSerial();
    await renderRoute(`/work/${serial.workId}`, { api });
    await screen.findByText('3 chapters');
    serial.publishChapter('The tide came back.');
    return { api, openLink: () => act(async () => router.push(serial.getChapterPath(4))) };
  }

  it('opens the chapter', async () => {
    const { openLink } = await publishAfterCaching();

    await openLink();

    expect(await screen.findByText('The tide came back.')).toBeOnTheScreen();
  });

  it('offers Retry when the work fails to load', async () => {
    const { api, openLink } = await publishAfterCaching();
    api.on('get', '/works/{id}', () => {
      throw createProblem('internal_error');
    });

    await openLink();

    expect(await screen.findByText('That didn’t load.')).toBeOnTheScreen();
  });
});
