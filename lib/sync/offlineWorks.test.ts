import AsyncStorage from '@react-native-async-storage/async-storage';

import { createProblem } from '@/test/fakeApi';
import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice, type SyncDevice } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const buildTexts = (...titles: string[]) => titles.map((title) => ({ title, body: 'Text.' }));
const getTitles = (chapters: { title: string }[] = []) => chapters.map(({ title }) => title);
const getLocalTitles = (device: SyncDevice, workId: string) =>
  getTitles(device.engine.localWorks.getWork(workId)?.chapters);

async function startOffline(chapters = buildTexts('A', 'B')) {
  const server = createFakeAuthoringServer();
  const work = server.addWork({ chapters });
  const device = await startDevice(server);
  await device.setOnline(false);
  return { server, device, ...work };
}

async function buildWorkOffline() {
  const { server, device } = await startOffline();
  const { works } = device.engine;
  const workId = await works.createWork({ title: 'First title' });
  const chapterIds = await works.createChapters(workId, buildTexts('A', 'B', 'C'));
  await works.updateWork(workId, { title: 'Second title' });
  await works.orderChapters(workId, chapterIds.toReversed());
  await works.deleteChapter(workId, chapterIds[1]!);
  await device.restart();
  return { server, device, workId, chapterIds };
}

describe('offline changes', () => {
  it('survive a restart', async () => {
    const { device, workId } = await buildWorkOffline();

    expect(device.engine.localWorks.getWork(workId)).toMatchObject({
      title: 'Second title',
      syncStatus: 'saved_locally',
      chapters: [{ title: 'C' }, { title: 'A' }],
    });
  });

  it('reach the server as they were made', async () => {
    const { server, device, workId, chapterIds } = await buildWorkOffline();

    await device.setOnline(true);

    expect(server.getWork(workId).title).toBe('Second title');
    expect(getTitles(server.listChapters(workId))).toEqual(['C', 'A']);
    expect(server.getChapter(chapterIds[1]!).body).toBe('Text.');
    expect(device.engine.localWorks.getWork(workId)?.syncStatus).toBe('synced');
  });

  it('never flicker back while they sync', async () => {
    const { device, workId } = await buildWorkOffline();
    const shownOrders = new Set<string>();
    device.engine.localWorks.store.subscribe(() =>
      shownOrders.add(getLocalTitles(device, workId).join()),
    );

    await device.setOnline(true);

    expect([...shownOrders]).toEqual(['C,A']);
  });

  it('include undoing a deletion', async () => {
    const { device, workId, chapterId } = await startOffline();

    await device.engine.works.deleteChapter(workId, chapterId);
    await device.engine.works.restoreChapter(workId, chapterId);

    expect(getLocalTitles(device, workId)).toEqual(['A', 'B']);
  });
});

describe('a blank work', () => {
  it('is neither listed nor queued', async () => {
    const { device } = await startOffline();

    const workId = device.engine.blankWork.startWork({ language: 'fi' });

    expect(device.engine.localWorks.getWork(workId)).toBeNull();
    expect(device.engine.queue.getPendingWrites()).toEqual([]);
  });

  it('is created by its first changes, also when they are concurrent', async () => {
    const { server, device } = await startOffline();
    const { blankWork, works } = device.engine;
    const workId = blankWork.startWork({ language: 'fi' });

    await Promise.all([
      works.updateWork(workId, { title: 'Ash' }),
      works.createChapters(workId, buildTexts('A')),
    ]);
    await device.setOnline(true);

    expect(server.getWork(workId)).toMatchObject({ title: 'Ash', language: 'fi' });
    expect(getTitles(server.listChapters(workId))).toEqual(['A']);
  });
});

it('creates no chapter of a batch when one cannot be stored', async () => {
  const { device, workId } = await startOffline([]);
  const { write } = device.engine.storage;
  jest
    .spyOn(device.engine.storage, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(device.engine.works.createChapters(workId, buildTexts('A', 'B'))).rejects.toThrow();
  await device.restart();

  expect(getLocalTitles(device, workId)).toEqual([]);
});

it('names the limit when a work would pass 5,000 chapters', async () => {
  const { device, workId } = await startOffline();

  const creation = device.engine.works.createChapters(workId, buildTexts(...'x'.repeat(4_999)));

  await expect(creation).rejects.toThrow('up to 5,000 chapters');
});

describe('pulling', () => {
  it('puts every chapter on the device without opening it', async () => {
    const { device, workId, chapterIds } = await startOffline(buildTexts(...'x'.repeat(250)));

    const session = await device.engine.openSession({ workId, chapterId: chapterIds[249]! });

    expect(session.getText().body).toBe('Text.');
  });

  it('fetches only what has changed', async () => {
    const { server, device, chapterId } = await startOffline();
    server.addWork({ chapters: [] });
    await device.setOnline(true);
    server.editChapter(chapterId, { body: 'Changed.' });

    await device.engine.pullNow();

    expect(server.api.getRequests('get', '/me/works/{id}')).toHaveLength(3);
    expect(server.api.getRequests('get', '/me/chapters/{id}')).toHaveLength(3);
  });

  it('removes a work that another device deleted', async () => {
    const { server, device, workId } = await startOffline();
    server.getWork(workId).isTrashed = true;

    await device.setOnline(true);

    expect(device.engine.localWorks.getWork(workId)).toBeNull();
  });

  it('brings back the text of a restored work', async () => {
    const { device, workId, chapterId } = await startOffline();
    await device.engine.works.deleteWork(workId);
    await device.setOnline(true);

    await device.engine.works.restoreWork(workId);
    await advanceTime();

    expect(await device.engine.syncedTexts.readText(chapterId)).toMatchObject({ body: 'Text.' });
  });
});

describe('publishing', () => {
  it('sends pending metadata and unsaved text first', async () => {
    const { server, device, workId, chapterId } = await startOffline();
    await device.setOnline(true);
    const session = await device.engine.openSession({ workId, chapterId });
    device.loseNextResponse();
    await device.engine.works.updateWork(workId, { summary: 'Lost response.' });
    await device.engine.works.updateWork(workId, { contentRating: 'mature' });
    await advanceTime();
    session.setText({ body: 'Just typed.' });

    await device.engine.publishing.publishWork(workId, [chapterId]);

    expect(server.getWork(workId).contentRating).toBe('mature');
    expect(server.getChapter(chapterId)).toMatchObject({
      body: 'Just typed.',
      publishedRevision: 2,
    });
  });

  it('stops when a pending content rating is refused', async () => {
    const { server, device, workId, chapterId } = await startOffline();
    await device.setOnline(true);
    device.loseNextResponse();
    server.api.on('patch', '/works/{id}', () => Promise.reject(createProblem('forbidden')));
    await device.engine.works.updateWork(workId, { contentRating: 'mature' });
    await advanceTime();

    await expect(device.engine.publishing.publishWork(workId, [chapterId])).rejects.toThrow();

    expect(server.getWork(workId).visibility).toBe('draft');
  });

  it('is refused for text that the open editor does not show', async () => {
    const { server, device, workId, chapterId } = await startOffline();
    await device.engine.openSession({ workId, chapterId });
    server.editChapter(chapterId, { body: 'Half a sen' });
    await device.setOnline(true);

    const publication = device.engine.publishing.publishChapter(workId, chapterId);

    await expect(publication).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  it('is never queued', async () => {
    const { server, device, workId, chapterId } = await startOffline();

    await expect(device.engine.publishing.publishWork(workId, [chapterId])).rejects.toThrow(
      'You’re offline.',
    );
    await device.setOnline(true);

    expect(server.getWork(workId).visibility).toBe('draft');
  });
});

describe('accounts', () => {
  it('hides one account’s drafts from another', async () => {
    const { device, workId } = await startOffline();
    await device.engine.works.createChapters(workId, buildTexts('Secret'));

    const otherAccount = await startDevice(createFakeAuthoringServer());

    expect(otherAccount.engine.localWorks.store.getState().works).toEqual([]);
  });

  it('keeps an unsynced draft at sign-out', async () => {
    const { device, workId } = await startOffline([]);
    await device.engine.works.createChapters(workId, buildTexts('Unsynced'));

    await device.engine.wipeIfSynced();
    await device.restart();

    expect(getLocalTitles(device, workId)).toEqual(['Unsynced']);
  });

  it('leaves nothing on the device after a wipe', async () => {
    const { device, workId } = await startOffline();
    await device.engine.works.createChapters(workId, buildTexts('Secret'));

    await device.engine.wipe();
    await device.restart();

    expect(device.engine.localWorks.store.getState().works).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it('keeps the identity of an unchanged chapter, so that its row does not render again', async () => {
  const server = createFakeAuthoringServer();
  const { workId, chapterId } = server.addWork({ chapters: [{}, {}] });
  const { engine } = await startDevice(server);
  const getSecondChapter = () => engine.localWorks.getWork(workId)!.chapters[1];
  const expectedChapter = getSecondChapter();

  const session = await engine.openSession({ workId, chapterId });
  session.setText({ body: 'Edited.' });
  await session.close();

  expect(getSecondChapter()).toBe(expectedChapter);
});
