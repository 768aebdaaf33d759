import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createFakeApi, createProblem, FAKE_API_URL } from '@/test/fakeApi';
import {
  buildChapterSummary,
  buildProgress,
  buildSampleWork,
  type SampleWorkOverrides,
} from '@/test/library';
import { pressButton } from '@/test/press';
import { renderWithProviders, setOnline } from '@/test/render';

import { WorkDetailScreen } from './workDetailScreen';

async function renderWork(overrides: SampleWorkOverrides = {}) {
  const api = createFakeApi();
  api.on('get', '/works/{id}', buildSampleWork(overrides));
  const app = await renderWithProviders(<WorkDetailScreen workId="work-1" />, { api });
  await screen.findByRole('heading', { name: 'The Salt Cartographer' });
  return app;
}

describe('Work Detail', () => {
  it('shows the facts that a reader chooses by', async () => {
    await renderWork({
      contentRating: 'teen',
      warnings: ['violence'],
      ratingSum: 9,
      ratingCount: 2,
    });

    const facts = ['Fantasy', 'English', 'Teen', 'Violence', 'Ongoing · 30 min', '4.5 · 2 ratings'];
    for (const fact of facts) expect(screen.getByText(fact)).toBeOnTheScreen();
  });

  it('marks chapters as read, in progress or unread', async () => {
    await renderWork({
      viewer: { readChapterIds: ['chapter-1', 'chapter-2'], progress: buildProgress(2, 40) },
    });

    expect(await screen.findByLabelText('Tide 1, 2 Nov 2025, 10 min, read')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Tide 2, 2 Nov 2025, 40% read')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Tide 3, 2 Nov 2025, 10 min, unread')).toBeOnTheScreen();
  });

  it('starts an unread work at its first chapter', async () => {
    const app = await renderWork();

    await pressButton(/^Read$/);

    await waitFor(() => expect(app.getPathname()).toBe('/work/work-1/chapter/chapter-1'));
  });

  it('continues a started work at the saved chapter', async () => {
    const app = await renderWork({ viewer: { progress: buildProgress(2, 40) } });

    await pressButton('Continue');

    await waitFor(() => expect(app.getPathname()).toBe('/work/work-1/chapter/chapter-2'));
  });

  it('offers the furthest chapter after a look back', async () => {
    const app = await renderWork({
      viewer: { progress: buildProgress(1, 10), readChapterIds: ['chapter-1', 'chapter-3'] },
    });

    await pressButton(/Go to furthest chapter/);

    await waitFor(() => expect(app.getPathname()).toBe('/work/work-1/chapter/chapter-3'));
  });

  it('shows when the next chapter is scheduled', async () => {
    await renderWork({ nextChapterAt: new Date(2099, 1, 2, 9).toISOString() });

    expect(screen.getByText('2 Feb 2099 9:00')).toBeOnTheScreen();
  });

  it('reverses 5,000 chapters while rendering only those near the screen', async () => {
    const chapters = Array.from({ length: 5000 }, (_, index) =>
      buildChapterSummary(index + 1, { title: '' }),
    );
    await renderWork({ chapters });

    await pressButton('Show newest first');

    expect(await screen.findByText('Chapter 5000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Chapter \d+$/).length).toBeLessThan(50);
  });

  it('shows a save made offline at once, and sends it when online', async () => {
    const { api } = await renderWork();
    api.on('put', '/library/{workId}');
    await setOnline(false);

    await pressButton('Save to Library');
    await screen.findByText('In Library');
    expect(api.getRequests('put', '/library/{workId}')).toEqual([]);
    await setOnline(true);

    await waitFor(() => expect(api.getRequests('put', '/library/{workId}')).toHaveLength(1));
  });

  it('takes back a save that the server refuses', async () => {
    await renderWork();

    await pressButton('Save to Library');

    expect(await screen.findByText(/Your Library wasn’t changed/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Save to Library' })).toBeOnTheScreen();
  });

  it('shares an HTTPS link to the work', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderWork();

    await pressButton('Share');

    expect(share.mock.lastCall?.[0].message).toContain(`${FAKE_API_URL}/work/work-1`);
  });

  it('opens the copyright report from Report', async () => {
    const app = await renderWork();

    await pressButton('Report');
    await pressButton(/Report copyright/);

    await waitFor(() => expect(app.getPathname()).toBe('/report'));
  });

  it('offers its author Edit instead of Report', async () => {
    await renderWork({ viewer: { isAuthor: true } });

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });

  it.each([
    ['age_restricted', 'Not available for your age.'],
    ['not_found', 'No longer available.'],
  ] as const)('drops a loaded work once the server answers %s', async (code, expectedText) => {
    const { api } = await renderWork();
    api.on('get', '/works/{id}', () => {
      throw createProblem(code);
    });

    await pressButton('Save to Library');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Share' })).toBeNull());
  });
});
