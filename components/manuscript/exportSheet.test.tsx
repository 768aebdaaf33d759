import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createServedWork, typeBody } from '@/test/editorFixtures';
import { pressButton } from '@/test/press';
import { renderRoute } from '@/test/render';

async function openExportSheetAfterTyping(typedText: string) {
  const served = createServedWork();
  served.api.on('get', '/works/{id}/export', () => new Response(served.chapter.body));
  const files = { pickDocument: jest.fn(), openFile: jest.fn(), shareFile: jest.fn() };
  await renderRoute(`/write/${served.workId}`, { api: served.api, services: { files } });
  fireEvent.press(await screen.findByText(/Low Water/));
  await screen.findByLabelText('Chapter text');
  served.api.setReachable(false);
  typeBody(typedText);
  await pressButton('Back');
  await pressButton('More');
  await pressButton('Export');
  return { api: served.api, shareFile: files.shareFile };
}

describe('ExportSheet', () => {
  it('shares a file that includes text not yet pushed', async () => {
    const { api, shareFile } = await openExportSheetAfterTyping('It rained.');
    api.setReachable(true);

    await pressButton(/^Markdown/);

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    const [{ name, bytes }] = shareFile.mock.lastCall;
    expect([name, Buffer.from(bytes).toString()]).toEqual(['The Ferry.md', 'It rained.']);
  });

  it('shares nothing when the server is unreachable', async () => {
    const { shareFile } = await openExportSheetAfterTyping('It rained.');

    await pressButton(/^EPUB/);

    expect(await screen.findByText(/Can’t reach Talewick/)).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });
});
