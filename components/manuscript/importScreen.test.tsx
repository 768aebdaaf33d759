import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportPreview } from '@/lib/api/schema.gen';
import { MAX_IMPORT_BYTE_COUNT } from '@/lib/manuscript/importErrors';
import { createServedWork, type ServedWork, type WorkOptions } from '@/test/editorFixtures';
import { createProblem } from '@/test/fakeApi';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';

const preview: ImportPreview = {
  title: 'The Lighthouse',
  format: 'text',
  chapters: [
    { title: 'One', body: 'The tide\nwent out.' },
    { title: 'Two', body: 'It rained.' },
  ],
};

function createServer(options?: WorkOptions) {
  const served = createServedWork(options);
  served.api.on('post', '/imports', preview);
  return served;
}

async function pickFile(
  { api, workId }: ServedWork,
  { size = 100, path = `/write/import?workId=${workId}` } = {},
) {
  const files = {
    pickDocument: async () => ({ name: 'novel.txt', size, file: new Blob(['text']) }),
    openFile: jest.fn(),
    shareFile: jest.fn(),
  };
  const app = await renderRoute(path, { api, services: { files } });
  await pressButton('Choose a file');
  return app;
}

async function expectPushedChapters(
  { api }: ServedWork,
  expected: { title: string; body: string }[],
) {
  await waitFor(() =>
    expect(api.getRequests('put', '/chapters/{id}').map(({ body }) => body)).toMatchObject(
      expected,
    ),
  );
}

describe('ImportScreen', () => {
  it('lists the chapters with word counts and creates nothing yet', async () => {
    const served = createServer();

    await pickFile(served);

    expect(await screen.findByRole('button', { name: /^One/ })).toHaveTextContent(/4 words/);
    expect(served.api.getRequests('put', '/chapters/{id}')).toEqual([]);
  });

  it('creates a new work with the file’s title and the author’s first language', async () => {
    const served = createServer();
    await pickFile(served, { path: '/write/import' });

    await pressButton('Import 2 chapters');

    await waitFor(() =>
      expect(served.api.getRequests('post', '/works')).toMatchObject([
        { body: { title: 'The Lighthouse', language: 'en' } },
      ]),
    );
  });

  it('imports a renamed chapter and returns to the work', async () => {
    const served = createServer();
    const app = await pickFile(served);
    await pressButton(/^Two/);
    await pressButton('Rename');
    fireEvent.changeText(await screen.findByLabelText('Chapter title'), 'Rain');
    await pressButton('Save');

    await pressButton('Import 2 chapters');

    await expectPushedChapters(served, [
      preview.chapters[0]!,
      { title: 'Rain', body: 'It rained.' },
    ]);
    expect(app.getPathname()).toBe(`/write/${served.workId}`);
  });

  it('imports a merged chapter as part of the previous one', async () => {
    const served = createServer();
    await pickFile(served);
    await pressButton(/^Two/);
    await pressButton('Merge with previous');

    await pressButton('Import 1 chapter');

    await expectPushedChapters(served, [
      { title: 'One', body: 'The tide\nwent out.\n\nTwo\n\nIt rained.' },
    ]);
  });

  it('omits a chapter that was left out', async () => {
    const served = createServer();
    await pickFile(served);
    await pressButton(/^One/);
    await pressButton('Leave out');

    await pressButton('Import 1 chapter');

    await expectPushedChapters(served, [{ title: 'Two', body: 'It rained.' }]);
  });

  it('unwraps the text when Join lines is on', async () => {
    const served = createServer();
    await pickFile(served);
    fireEvent.press(await screen.findByRole('switch', { name: 'Join lines' }));

    await pressButton('Import 2 chapters');

    await expectPushedChapters(served, [
      { title: 'One', body: 'The tide went out.' },
      preview.chapters[1]!,
    ]);
  });

  it('preselects the encoding of the work’s language for a file that is not Unicode', async () => {
    const served = createServer({ language: 'zh' });
    served.api.on('post', '/imports', ({ body }) => {
      if (!String(body).includes('gb18030')) throw createProblem('encoding_required');
      return preview;
    });

    await pickFile(served);

    expect(
      await screen.findByRole('button', { name: 'Encoding, Simplified Chinese' }),
    ).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const served = createServer();

    await pickFile(served, { size: MAX_IMPORT_BYTE_COUNT + 1 });

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(served.api.getRequests('post', '/imports')).toEqual([]);
  });

  it('names the cause that the server gives for a refusal', async () => {
    const served = createServer();
    served.api.on('post', '/imports', () => {
      throw createProblem('unsupported_media_type', {
        fieldErrors: [{ field: 'file', code: 'legacy_doc', message: 'file is a legacy document' }],
      });
    });

    await pickFile(served);

    expect(await screen.findByText(/old \.doc file/)).toBeOnTheScreen();
  });
});
