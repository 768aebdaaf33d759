import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WorkViewerState } from '@/lib/api/schema.gen';
import { createFakeApi } from '@/test/fakeApi';
import { buildSampleWork } from '@/test/library';
import { renderWithProviders } from '@/test/render';

import { RateSheet } from './rateSheet';

async function renderSheet(viewer: Partial<WorkViewerState>) {
  const api = createFakeApi();
  api.on('put', '/ratings');
  api.on('delete', '/ratings/{workId}');
  const sheet = <RateSheet work={buildSampleWork({ viewer })} isOpen onClose={jest.fn()} />;
  await renderWithProviders(sheet, { api });
  await screen.findByText('Rate this story');
  return api;
}

function adjustRating(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Rate sheet', () => {
  it('saves a rating that a screen reader adjusted by half a star', async () => {
    const api = await renderSheet({ canRate: true, stars: 3 });

    adjustRating('increment');
    fireEvent.press(screen.getByRole('button', { name: 'Save rating' }));

    await waitFor(() => expect(api.getRequests('put', '/ratings')).toHaveLength(1));
    expect(api.getRequests('put', '/ratings')[0]?.body).toEqual({ workId: 'work-1', stars: 3.5 });
  });

  it('goes no lower than half a star', async () => {
    await renderSheet({ canRate: true, stars: 0.5 });

    adjustRating('decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0.5 out of 5' });
  });

  it('has nothing to save or remove before a first choice', async () => {
    await renderSheet({ canRate: true });

    expect(screen.getByRole('button', { name: 'Save rating' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Remove rating' })).toBeNull();
  });

  it('removes a rating', async () => {
    const api = await renderSheet({ canRate: true, stars: 4 });

    fireEvent.press(screen.getByRole('button', { name: 'Remove rating' }));

    await waitFor(() => expect(api.getRequests('delete', '/ratings/{workId}')).toHaveLength(1));
  });

  it.each([
    ['has opened no chapter', {}, /Read a chapter first/],
    ['is the author', { isAuthor: true, readChapterIds: ['chapter-1'] }, /your own story/],
  ])('says why when the viewer %s', async (_, viewer, expectedText) => {
    await renderSheet(viewer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });
});
