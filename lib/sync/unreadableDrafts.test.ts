import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Edits two chapters and the title offline, corrupts the first draft and restarts. */
async function corruptFirstDraft() {
  const server = createFakeAuthoringServer();
  const { workId, chapterId, chapterIds } = server.addWork({ chapters: [{ title: 'One' }, {}] });
  const device = await startDevice(server);
  await device.setOnline(false);
  for (const id of chapterIds) {
    const session = await device.engine.openSession({ workId, chapterId: id });
    session.setText({ body: 'Edited.' });
    await session.close();
  }
  await device.engine.works.updateWork(workId, { title: 'Renamed' });

  const key = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith(chapterId))!;
  const value = (await AsyncStorage.getItem(key))!;
  await AsyncStorage.setItem(key, value.slice(0, -1));
  await device.restart();
  const repairDraft = () => AsyncStorage.setItem(key, value);
  return { server, device, chapter: { workId, chapterId }, key, repairDraft };
}

it('flags only the chapter whose draft is unreadable', async () => {
  const { device, chapter } = await corruptFirstDraft();

  expect(device.engine.localWorks.getWork(chapter.workId)?.chapters).toMatchObject([
    { title: 'One', problem: 'unreadable' },
    { problem: null },
  ]);
});

it('sends the other drafts and the queued writes', async () => {
  const { server, device, chapter } = await corruptFirstDraft();

  await device.setOnline(true);

  expect(server.getWork(chapter.workId).title).toBe('Renamed');
  expect(server.listChapters(chapter.workId)).toMatchObject([
    { body: 'Once.' },
    { body: 'Edited.' },
  ]);
});

it('does not open the synced text in its place', async () => {
  const { device, chapter } = await corruptFirstDraft();

  await expect(device.engine.openSession(chapter)).rejects.toMatchObject({ reason: 'unreadable' });
});

it('keeps the stored value at sign-out', async () => {
  const { device, key } = await corruptFirstDraft();
  await device.setOnline(true);

  await device.engine.wipeIfSynced();

  expect(await AsyncStorage.getAllKeys()).toContain(key);
});

it('syncs the draft once it can be read again', async () => {
  const { server, device, chapter, repairDraft } = await corruptFirstDraft();
  await device.setOnline(true);
  await repairDraft();

  await device.engine.openSession(chapter);
  await advanceTime();

  expect(server.getChapter(chapter.chapterId).body).toBe('Edited.');
});
