import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Imports 12 chapters, and subscribes while the response to the first push is held. */
async function startImport() {
  const server = createFakeAuthoringServer();
  const { workId } = server.addWork({ chapters: [] });
  const device = await startDevice(server);
  device.holdResponses();
  const texts = Array.from({ length: 12 }, () => ({ title: '', body: 'Imported.' }));
  const chapterIds = await device.engine.works.createChapters(workId, texts);
  await advanceTime();

  const listener = jest.fn(() => device.engine.localWorks.getWork(workId));
  device.engine.subscribeToLocalWorks(listener);
  return { device, workId, chapterIds, listener };
}

it('does not notify for each push of a series', async () => {
  const { device, listener } = await startImport();

  await device.releaseResponses();

  expect(listener.mock.calls.length).toBeLessThanOrEqual(2);
});

it('notifies at once when the series ends', async () => {
  const { device, listener } = await startImport();

  await device.releaseResponses();

  expect(listener).toHaveLastReturnedWith(expect.objectContaining({ syncStatus: 'synced' }));
});

it('notifies at once of a queued write during a series', async () => {
  const { device, workId, listener } = await startImport();

  await device.engine.works.updateWork(workId, { title: 'Renamed' });

  expect(listener).toHaveLastReturnedWith(expect.objectContaining({ title: 'Renamed' }));
});

it('notifies at once of a new chapter during a series', async () => {
  const { device, workId, listener } = await startImport();

  await device.engine.works.createChapters(workId, [{ title: '', body: '' }]);

  expect(listener).toHaveLastReturnedWith(expect.objectContaining({ chapterCount: 13 }));
});

it('notifies at once of saved text during a series', async () => {
  const { device, workId, chapterIds, listener } = await startImport();
  const session = await device.engine.openSession({ workId, chapterId: chapterIds[11]! });
  session.setText({ body: 'Imported, then edited.' });

  await session.save();

  expect(listener).toHaveLastReturnedWith(expect.objectContaining({ wordCount: 14 }));
});

it('notifies of an acknowledged push within a second during a series', async () => {
  const { device, listener } = await startImport();
  const firstResponse = device.releaseResponses();
  device.holdResponses();
  await firstResponse;

  await advanceTime(1000);

  expect(listener.mock.results.at(-1)?.value.chapters[0].syncStatus).toBe('synced');
});
