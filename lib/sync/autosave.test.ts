import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openOffline(chapterCount = 1) {
  const server = createFakeAuthoringServer();
  const chapter = server.addWork({ chapters: Array.from({ length: chapterCount }, () => ({})) });
  const device = await startDevice(server);
  await device.setOnline(false);
  const session = await device.engine.openSession(chapter);

  async function readBodyAfterRestart() {
    await device.restart();
    return (await device.engine.openSession(chapter)).getText().body;
  }
  return { chapter, device, session, readBodyAfterRestart };
}

async function getLargestValueBytes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Math.max(...entries.map(([, value]) => Buffer.byteLength(value ?? '')));
}

it('saves 1 s after typing stops, and not before', async () => {
  const { session } = await openOffline();
  session.setText({ body: 'Typed.' });

  await advanceTime(999);
  const earlyStatus = session.store.getState().status;
  await advanceTime(1);

  expect([earlyStatus, session.store.getState().status]).toEqual(['saving', 'saved_locally']);
});

it('notifies subscribers of the first keystroke only', async () => {
  const { session } = await openOffline();
  const listener = jest.fn();
  session.store.subscribe(listener);

  for (const body of ['a', 'ab', 'abc']) session.setText({ body });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('saves all the text when the editor closes within 200 ms of a keystroke', async () => {
  const { session, readBodyAfterRestart } = await openOffline();
  session.setText({ body: 'Last words.' });
  await advanceTime(200);

  await session.close();

  expect(await readBodyAfterRestart()).toBe('Last words.');
});

it('loses at most 5 s when the app is killed after 60 s of typing without a pause', async () => {
  const { session, readBodyAfterRestart } = await openOffline();

  for (let keystroke = 1; keystroke <= 120; keystroke++) {
    session.setText({ body: 'x'.repeat(keystroke) });
    await advanceTime(500);
  }

  expect((await readBodyAfterRestart()).length).toBeGreaterThanOrEqual(110);
});

it('never shows Saved locally after a failed write', async () => {
  const { session } = await openOffline();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  session.setText({ body: 'Typed.' });
  await advanceTime(1_000);

  expect(session.store.getState().status).toBe('save_failed');
});

it('keeps trying a failed write after the editor has closed', async () => {
  const { session, readBodyAfterRestart } = await openOffline();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  session.setText({ body: 'Typed.' });

  await expect(session.close()).rejects.toThrow('disk full');
  await advanceTime(1_000);

  expect(await readBodyAfterRestart()).toBe('Typed.');
});

it('reports a failed read instead of opening an empty draft', async () => {
  const { chapter, device, session } = await openOffline();
  session.setText({ body: 'Typed.' });
  await session.close();
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('read failed'));

  await expect(device.engine.openSession(chapter)).rejects.toThrow('read failed');
});

it('shares the text between two sessions of one chapter', async () => {
  const { chapter, device, session } = await openOffline();
  const upperSession = await device.engine.openSession(chapter);

  upperSession.setText({ body: 'From above.' });
  await upperSession.close();

  expect(session.getText().body).toBe('From above.');
  expect(session.store.getState().loadCount).toBe(1);
});

it('stores a draft beside 300 cached chapters, which take no AsyncStorage space', async () => {
  const { session, readBodyAfterRestart } = await openOffline(300);

  session.setText({ body: 'Typed.' });
  await session.save();

  expect(await readBodyAfterRestart()).toBe('Typed.');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

it('loads eight unsynced chapters of the maximum length, one with a push in flight', async () => {
  const server = createFakeAuthoringServer();
  const { workId } = server.addWork({ chapters: [] });
  const device = await startDevice(server);
  const text = { title: '', body: '雾'.repeat(500_000) };
  device.holdResponses();
  const chapterIds = await device.engine.works.createChapters(workId, Array(8).fill(text));
  await advanceTime();
  await device.setOnline(false);

  await device.restart();

  for (const chapterId of chapterIds) {
    const session = await device.engine.openSession({ workId, chapterId });
    expect(session.getText().body === text.body).toBe(true);
  }
  expect(await getLargestValueBytes()).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('keeps a pasted text that is too large for one AsyncStorage value', async () => {
  const { session, readBodyAfterRestart } = await openOffline();
  const body = '雾'.repeat(800_000);

  session.setText({ body });
  await session.save();

  expect((await readBodyAfterRestart()) === body).toBe(true);
  expect(await getLargestValueBytes()).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});
