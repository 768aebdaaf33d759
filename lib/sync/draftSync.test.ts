import type { DraftSession } from '@/lib/sync/draftSessions';
import { createProblem } from '@/test/fakeApi';
import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openChapter() {
  const server = createFakeAuthoringServer();
  const chapter = server.addWork({ chapters: [{ body: 'Start.', revision: 4 }] });
  const device = await startDevice(server);
  const session = await device.engine.openSession(chapter);
  const getServerChapter = () => server.getChapter(chapter.chapterId);
  return { server, chapter, device, session, getServerChapter };
}

async function typeAndPause(session: DraftSession, body: string) {
  session.setText({ body });
  await advanceTime(1_000);
}

async function openConflict() {
  const fixture = await openChapter();
  await fixture.device.setOnline(false);
  await typeAndPause(fixture.session, 'Mine.');
  fixture.server.editChapter(fixture.chapter.chapterId, { body: 'Theirs.' });
  await fixture.device.setOnline(true);
  return fixture;
}

const getState = (session: DraftSession) => session.store.getState();

describe('pushing', () => {
  it('shows Saved locally after an offline restart, and Synced once online', async () => {
    const { chapter, device, session, getServerChapter } = await openChapter();
    await device.setOnline(false);
    await typeAndPause(session, 'Offline.');

    await device.restart();
    const reopened = await device.engine.openSession(chapter);
    const offlineStatus = getState(reopened).status;
    await device.setOnline(true);

    expect([offlineStatus, getState(reopened).status]).toEqual(['saved_locally', 'synced']);
    expect(getServerChapter().body).toBe('Offline.');
  });

  it('keeps the draft dirty and pushes again when the user types during a push', async () => {
    const { device, session, getServerChapter } = await openChapter();
    device.holdResponses();
    await typeAndPause(session, 'One.');
    await typeAndPause(session, 'One. Two.');

    await device.releaseResponses();

    expect(getServerChapter()).toMatchObject({ body: 'One. Two.', revision: 6 });
    expect(getState(session).status).toBe('synced');
  });

  it('resends a push whose response was lost, without a conflict', async () => {
    const { device, session, getServerChapter } = await openChapter();
    device.loseNextResponse();

    await typeAndPause(session, 'One.');
    await advanceTime(2_000);

    expect(getState(session).status).toBe('synced');
    expect(getServerChapter().revision).toBe(5);
  });

  it('resends an unacknowledged push unchanged before newer text, across a restart', async () => {
    const { server, device, session } = await openChapter();
    device.loseNextResponse();
    await typeAndPause(session, 'One.');
    await device.setOnline(false);
    await typeAndPause(session, 'One. Two.');

    await device.restart();
    await device.setOnline(true);

    const pushes = server.api.getRequests('put', '/chapters/{id}').map(({ body }) => body);
    expect(pushes).toEqual([
      expect.objectContaining({ body: 'One.', baseRevision: 4 }),
      pushes[0],
      expect.objectContaining({ body: 'One. Two.', baseRevision: 5 }),
    ]);
  });

  it('does not reload the input when a sync completes during typing', async () => {
    const { device, session } = await openChapter();
    const words = 'word '.repeat(10_000);
    device.holdResponses();
    await typeAndPause(session, `${words}a ${words}`);
    session.setText({ body: `${words}ab ${words}` });

    await device.releaseResponses();

    expect(session.getText().body).toBe(`${words}ab ${words}`);
    expect(getState(session)).toMatchObject({ loadCount: 0, status: 'saving' });
  });

  it('syncs the rest of a text that holds a NUL or half a surrogate pair', async () => {
    const { session, getServerChapter } = await openChapter();

    await typeAndPause(session, 'a\0b\ud83dc🌙');

    expect(getServerChapter().body).toBe('abc🌙');
    expect(getState(session).status).toBe('synced');
  });

  it('keeps a draft dirty when the server refuses it', async () => {
    const { server, session } = await openChapter();
    server.api.on('put', '/chapters/{id}', () => Promise.reject(createProblem('forbidden')));

    await typeAndPause(session, 'Refused.');

    expect(getState(session)).toMatchObject({ status: 'saved_locally', problem: 'refused' });
  });

  it('holds back a body over the limit until it is shortened', async () => {
    const { session, getServerChapter } = await openChapter();
    await typeAndPause(session, 'a'.repeat(500_001));
    const { problem } = getState(session);

    await typeAndPause(session, 'Short.');

    expect(problem).toBe('body_too_long');
    expect(getServerChapter()).toMatchObject({ body: 'Short.', revision: 5 });
  });
});

describe('conflicts', () => {
  it('shows both texts when another device synced first', async () => {
    const { session } = await openConflict();

    expect(getState(session)).toMatchObject({
      status: 'conflict',
      conflict: { mine: { body: 'Mine.' }, server: { body: 'Theirs.' } },
    });
  });

  it.each([
    ['mine', 'Mine.', 'Theirs.'],
    ['server', 'Theirs.', 'Mine.'],
  ] as const)('keeps the other text in history after choosing %s', async (choice, kept, other) => {
    const { session, getServerChapter } = await openConflict();

    await session.resolveConflict(choice);
    await advanceTime();

    expect(getServerChapter()).toMatchObject({ body: kept, versions: [{ body: other }] });
    expect(session.getText().body).toBe(kept);
    expect(getState(session)).toMatchObject({ status: 'synced', conflict: null });
  });

  it('discards nothing until the server has acknowledged the snapshot', async () => {
    const { device, session } = await openConflict();
    device.loseNextResponse();

    await expect(session.resolveConflict('server')).rejects.toThrow();

    expect(session.getText().body).toBe('Mine.');
    expect(getState(session).status).toBe('conflict');
  });

  it('snapshots text typed while Use server is in flight', async () => {
    const { device, session, getServerChapter } = await openConflict();
    device.holdResponses();
    const resolution = session.resolveConflict('server');
    await advanceTime();
    session.setText({ body: 'Mine. More.' });

    await device.releaseResponses();
    await resolution;

    expect(getServerChapter().versions.at(-1)?.body).toBe('Mine. More.');
  });

  it('keeps text typed during a conflicting push when choosing mine', async () => {
    const { server, chapter, device, session, getServerChapter } = await openChapter();
    server.editChapter(chapter.chapterId, { body: 'Theirs.' });
    device.holdResponses();
    await typeAndPause(session, 'One.');
    await typeAndPause(session, 'One. Two.');
    await device.releaseResponses();

    await session.resolveConflict('mine');
    await advanceTime();

    expect(getServerChapter().body).toBe('One. Two.');
  });

  it('does not advance baseRevision when a refetch sees a newer revision', async () => {
    const { server, chapter, device, session, getServerChapter } = await openChapter();
    server.editChapter(chapter.chapterId, { body: 'Theirs.' });
    await device.engine.pullNow();

    await typeAndPause(session, 'Start. Mine.');

    expect(getState(session).status).toBe('conflict');
    expect(getServerChapter().body).toBe('Theirs.');
  });

  it('continues from newer text once the editor has loaded it', async () => {
    const { server, chapter, device, session, getServerChapter } = await openChapter();
    server.editChapter(chapter.chapterId, { body: 'Theirs.' });
    await device.engine.pullNow();

    await session.loadNewerText();
    await typeAndPause(session, `${session.getText().body} Mine.`);

    expect(getServerChapter().body).toBe('Theirs. Mine.');
  });
});

describe('a chapter deleted on another device', () => {
  async function writeOffline() {
    const fixture = await openChapter();
    await fixture.device.setOnline(false);
    await typeAndPause(fixture.session, 'Written offline.');
    return fixture;
  }

  it('receives the text in the trash, and tells the author', async () => {
    const { device, getServerChapter } = await writeOffline();
    getServerChapter().deletedAt = '2026-01-02T00:00:00Z';

    await device.setOnline(true);
    await device.engine.pullNow();

    expect(getServerChapter().body).toBe('Written offline.');
    expect(device.engine.drafts.getSummaries()).toEqual([]);
    expect(device.events.onSavedToTrash).toHaveBeenCalledTimes(1);
  });

  it('is not pushed again once it is known to be purged', async () => {
    const { server, chapter, device, session } = await writeOffline();
    server.chapters.delete(chapter.chapterId);

    await device.setOnline(true);
    await advanceTime(3_600_000);
    await device.restart();

    expect(getState(session).problem).toBe('chapter_missing');
    expect(server.api.getRequests('put', '/chapters/{id}')).toHaveLength(1);
  });

  it.each([
    ['its work', false],
    ['a new work when its own is purged too', true],
  ])('can be saved as a new chapter of %s', async (_, isWorkPurged) => {
    const { server, chapter, device, session } = await writeOffline();
    server.chapters.delete(chapter.chapterId);
    if (isWorkPurged) server.works.delete(chapter.workId);
    await device.setOnline(true);

    const { workId } = await session.saveAsNewChapter();
    await advanceTime();

    expect(workId !== chapter.workId).toBe(isWorkPurged);
    expect(server.listChapters(workId)).toMatchObject([{ body: 'Written offline.' }]);
    expect(device.engine.localWorks.store.getState().works).toHaveLength(1);
  });
});
