import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChapterVersion } from '@/lib/api/schema.gen';
import { createServedWork, getBodyInput, openEditor, OPENING } from '@/test/editorFixtures';
import { createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';

const version: ChapterVersion = {
  id: 'version-1',
  title: 'Low Water',
  body: 'The *river* went out.',
  wordCount: 4,
  reason: 'large_deletion',
  createdAt: '2026-11-02T09:38:00Z',
};

async function openVersion() {
  const served = createServedWork();
  served.api.on('get', '/chapters/{id}/versions', { items: [version], nextPage: null });
  served.api.on('get', '/chapters/{id}/versions/{versionId}', version);
  const app = await openEditor(served);
  await pressButton('Chapter options');
  await pressButton('Version history');
  await pressButton(/Before a big cut/);
  await screen.findByRole('button', { name: 'Restore this version' });
  return { ...served, app };
}

describe('Version history', () => {
  it('is empty for a chapter that the server does not have yet', async () => {
    const { api, editorPath } = createServedWork();

    await renderRoute(`${editorPath}/versions`, { api });

    expect(await screen.findByText('No earlier versions yet')).toBeOnTheScreen();
  });

  it('shows what a restore would bring back and remove', async () => {
    await openVersion();

    expect(await screen.findByTestId('added-text')).toHaveTextContent('*river*');
    expect(screen.getByTestId('removed-text')).toHaveTextContent('tide');
  });

  it('previews a version as readers would see it', async () => {
    await openVersion();

    fireEvent.press(screen.getByRole('tab', { name: 'Preview' }));

    expect(await screen.findByText('The river went out.')).toBeOnTheScreen();
  });

  it('previews a version on the page colour of the reader’s theme', async () => {
    await openVersion();

    fireEvent.press(screen.getByRole('tab', { name: 'Preview' }));

    expect(await screen.findByTestId('chapter-preview')).toHaveStyle({
      backgroundColor: '#121212',
    });
  });

  it('stores the current text as a version, then restores into the open editor', async () => {
    const { api, app, editorPath } = await openVersion();

    await pressButton('Restore this version');
    await pressButton('Restore');

    await waitFor(() => expect(app.getPathname()).toBe(editorPath));
    expect(api.getRequests('post', '/chapters/{id}/versions')).toMatchObject([
      { body: { body: OPENING, reason: 'restore' } },
    ]);
    expect(getBodyInput().props.value).toBe(version.body);
  });

  it('leaves the text alone when the current text cannot be stored', async () => {
    const { api } = await openVersion();
    api.on('post', '/chapters/{id}/versions', () => {
      throw createProblem('service_unavailable');
    });

    await pressButton('Restore this version');
    await pressButton('Restore');

    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
    expect(getBodyInput().props.defaultValue).toBe(OPENING);
  });
});
