import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@/test/fakeApi';
import { buildChapterSummary, buildLibraryEntry, buildSampleWork } from '@/test/library';
import { renderRoute } from '@/test/render';
import { buildNumberedBody, serveSerial } from '@/test/serials';

/** A few screens of rows. A list that is not virtualized renders all of its thousands. */
const MAX_ROW_COUNT = 60;

const listNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describe('the rows that a screen renders', () => {
  it('are bounded for a Library of 2,000 works', async () => {
    const api = createFakeApi();
    const items = listNumbers(2000).map((workNumber) =>
      buildLibraryEntry({ work: buildSampleWork({ id: `work-${workNumber}` }) }),
    );
    api.on('get', '/library', { items, nextPage: null });

    await renderRoute('/library', { api });

    expect((await screen.findAllByLabelText(/, by /)).length).toBeLessThan(MAX_ROW_COUNT);
  });

  it('are bounded for a work of 5,000 chapters', async () => {
    const api = createFakeApi();
    const chapters = listNumbers(5000).map((chapterNumber) => buildChapterSummary(chapterNumber));
    api.on('get', '/works/{id}', buildSampleWork({ chapters, chapterCount: chapters.length }));

    await renderRoute('/work/work-1', { api });

    expect((await screen.findAllByText(/^Tide \d+$/)).length).toBeLessThan(MAX_ROW_COUNT);
  });

  it('are bounded for a chapter of 12,000 paragraphs', async () => {
    const api = createFakeApi();
    const serial = serveSerial(api, [buildNumberedBody(1, 12_000)]);

    await renderRoute(serial.getChapterPath(1), { api });

    expect((await screen.findAllByText(/of the tide log/)).length).toBeLessThan(MAX_ROW_COUNT);
  });
});
