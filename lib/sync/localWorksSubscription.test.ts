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
  await device.engine.works.createChapters(workId, texts);
  await advanceTime();

  const listener = jest.fn(() => device.engine.localWorks.getWork(workId));
  device.engine.subscribeToLocalWorks(listener);
  return { device, workId, listener };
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

it('notifies of another change within a second during a series', async () => {
  const { device, workId, listener } = await startImport();
  await device.engine.works.createChapters(workId, [{ title: '', body: '' }]);

  await advanceTime(1000);

  expect(listener).toHaveLastReturnedWith(expect.objectContaining({ chapterCount: 13 }));
});
