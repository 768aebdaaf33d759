import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { createFakeApi, createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';
import { serveSerial } from '@/test/serials';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const speak = jest.mocked(Speech.speak);
const getSpeechOptions = () => speak.mock.lastCall?.[1];
const finishUtterance = () => act(async () => (getSpeechOptions()?.onDone as () => void)());

async function startReadAloud(chapterNumber = 1) {
  const api = createFakeApi();
  const serial = serveSerial(api, ['The tide *turned*.\nShe waited.', 'Morning came.']);
  await renderRoute(serial.getChapterPath(chapterNumber), { api });
  fireEvent.press(await screen.findByRole('button', { name: 'Read aloud' }));
}

beforeEach(() => {
  speak.mockClear();
  jest.mocked(Speech.stop).mockClear();
});

describe('Read aloud', () => {
  it('highlights the paragraph being spoken', async () => {
    await startReadAloud();

    await finishUtterance();

    expect(speak.mock.calls.map(([text]) => text)).toEqual(['The tide turned.', 'She waited.']);
    expect(screen.getByTestId('spoken-paragraph')).toHaveTextContent('She waited.');
  });

  it('repeats the current paragraph at a new speed', async () => {
    await startReadAloud();
    await finishUtterance();

    fireEvent.press(screen.getByRole('button', { name: 'Speed 1×' }));

    expect(speak).toHaveBeenLastCalledWith('She waited.', expect.objectContaining({ rate: 1.25 }));
  });

  it('continues into the next chapter', async () => {
    await startReadAloud();

    await finishUtterance();
    await finishUtterance();

    await waitFor(() => expect(speak).toHaveBeenLastCalledWith('Morning came.', expect.anything()));
  });

  it('stays off when a next chapter that failed to load arrives later', async () => {
    const api = createFakeApi();
    const serial = serveSerial(api, ['She waited.', 'Morning came.']);
    api.on('get', '/chapters/{id}', ({ params }) => {
      if (params.id !== serial.getChapter(1).id) throw createProblem('internal_error');
      return serial.getChapter(1);
    });
    await renderRoute(serial.getChapterPath(1), { api });
    await pressButton('Read aloud');
    await finishUtterance();
    await screen.findByRole('button', { name: 'Retry' });
    api.on('get', '/chapters/{id}', serial.getChapter(2));

    await pressButton('Retry');

    await screen.findByText('Morning came.');
    expect(screen.queryByText('Reading aloud')).not.toBeOnTheScreen();
  });

  it('ends after the last chapter', async () => {
    await startReadAloud(2);

    await finishUtterance();

    expect(screen.queryByText('Reading aloud')).not.toBeOnTheScreen();
  });

  it('stops the speech and the highlight on Stop', async () => {
    await startReadAloud();

    fireEvent.press(screen.getByRole('button', { name: 'Stop reading aloud' }));

    expect(Speech.stop).toHaveBeenCalled();
    expect(screen.queryByTestId('spoken-paragraph')).not.toBeOnTheScreen();
  });

  it('explains a failure of the speech engine', async () => {
    await startReadAloud();

    await act(async () => getSpeechOptions()?.onError?.(new Error('no voice installed')));

    expect(await screen.findByText(/Check that your device has a voice/)).toBeOnTheScreen();
  });
});
