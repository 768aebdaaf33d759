import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const truncateValue = (value: string) => value.slice(0, -1);

/** Renames two works offline, corrupts the entry of the last one and restarts. */
async function corruptLastWrite(corruptValue = truncateValue) {
  const server = createFakeAuthoringServer();
  const other = server.addWork({ chapters: [{}] });
  const { workId, chapterId } = server.addWork({ chapters: [{}] });
  const device = await startDevice(server);
  await device.setOnline(false);
  await device.engine.works.updateWork(other.workId, { title: 'Readable' });
  await device.engine.works.updateWork(workId, { title: 'Unreadable' });

  const key = `account/${device.accountId}/queue/2`;
  const value = (await AsyncStorage.getItem(key))!;
  const corruptedValue = corruptValue(value);
  await AsyncStorage.setItem(key, corruptedValue);
  await device.restart();
  await device.setOnline(true);
  const repairEntry = () => AsyncStorage.setItem(key, value);
  return { server, device, other, workId, chapterId, key, corruptedValue, repairEntry };
}

it.each([
  ['is not JSON', truncateValue],
  ['has no write', () => '{"sequence":2}'],
  ['is null', () => 'null'],
])('sends the other writes when an entry %s', async (_, corruptValue) => {
  const { server, device, other } = await corruptLastWrite(corruptValue);

  expect(server.getWork(other.workId).title).toBe('Readable');
  expect(device.engine.queue.getSkippedCount()).toBe(1);
});

it('does not overwrite the entry with a later write', async () => {
  const { device, other, key, corruptedValue } = await corruptLastWrite();

  await device.engine.works.updateWork(other.workId, { title: 'Later' });
  await advanceTime();

  expect(await AsyncStorage.getItem(key)).toBe(corruptedValue);
});

it('keeps the entry at sign-out', async () => {
  const { device, key } = await corruptLastWrite();

  await device.engine.wipeIfSynced();

  expect(await AsyncStorage.getAllKeys()).toContain(key);
});

it('sends the write once it can be read again', async () => {
  const { server, device, other, workId, repairEntry } = await corruptLastWrite();
  await device.engine.works.updateWork(other.workId, { title: 'Later' });
  await advanceTime();
  await repairEntry();

  await device.restart();

  expect(server.getWork(workId).title).toBe('Unreadable');
  expect(await device.engine.storage.listKeys('')).toEqual([]);
});

it('does not send the write after a later write to its work', async () => {
  const { server, device, workId, repairEntry } = await corruptLastWrite();
  await device.engine.works.updateWork(workId, { title: 'Later' });
  await advanceTime();
  await repairEntry();

  await device.restart();

  expect(server.getWork(workId).title).toBe('Later');
  expect(device.engine.queue.getSkippedCount()).toBe(1);
});

it('does not publish, since the entry may change a content rating', async () => {
  const { device, workId, chapterId } = await corruptLastWrite();

  const publication = device.engine.publishing.publishWork(workId, [chapterId]);

  await expect(publication).rejects.toMatchObject({ reason: 'skipped_writes' });
});

it('publishes once the entry is discarded', async () => {
  const { server, device, workId, chapterId } = await corruptLastWrite();
  await device.engine.queue.discardSkipped();

  await device.engine.publishing.publishWork(workId, [chapterId]);

  expect(server.getWork(workId).visibility).toBe('published');
});
