import fc from 'fast-check';

import type { DraftSession } from '@/lib/sync/draftSessions';
import type { ChapterLocation } from '@/lib/sync/types';
import { createFakeAuthoringServer, type FakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { advanceTime, startDevice } from '@/test/syncDevice';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS_PER_SCHEDULE = 10_000;
const SETTLING_ROUND_COUNT = 4;

const choiceArbitrary = fc.constantFrom('mine' as const, 'server' as const);
const actionArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('insert'), position: fc.nat(100) }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(3_000) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('resolve'), choice: choiceArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('crash'), writeCount: fc.nat(6) }) },
  {
    weight: 9,
    arbitrary: fc.record({
      type: fc.constantFrom('save', 'lose', 'hold', 'release', 'restart', 'reopen', 'pull'),
    }),
  },
);
const scheduleArbitrary = fc.array(fc.tuple(fc.nat(1), actionArbitrary), {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const splitWords = (body: string) => body.split(' ');
const ignoreFailure = () => {};
let insertionCount = 0;

/** An author at one device. Words join `savedWords` as soon as the badge claims they are saved. */
async function createAuthor(
  server: FakeAuthoringServer,
  chapter: ChapterLocation,
  savedWords: Set<string>,
) {
  const device = await startDevice(server);
  let session: DraftSession;

  async function openEditor() {
    const opened = await device.engine.openSession(chapter);
    opened.store.subscribe(({ status }) => {
      if (status === 'saving' || status === 'save_failed') return;
      for (const word of splitWords(opened.getText().body)) savedWords.add(word);
    });
    session = opened;
  }

  async function restartApp() {
    await device.restart();
    await openEditor();
  }

  function insertWord(position: number) {
    const words = splitWords(session.getText().body);
    words.splice(position % (words.length + 1), 0, `word${++insertionCount}`);
    session.setText({ body: words.join(' ') });
  }

  // Nothing awaits a request, so later actions interleave with the ones still in flight.
  async function runAction(action: Action) {
    switch (action.type) {
      case 'insert':
        return insertWord(action.position);
      case 'wait':
        return advanceTime(action.durationMs);
      case 'save':
        return void session.save().catch(ignoreFailure);
      case 'resolve':
        return void session.resolveConflict(action.choice).catch(ignoreFailure);
      case 'pull':
        return void device.engine.pullNow().then(session.loadNewerText).catch(ignoreFailure);
      case 'setOnline':
        return device.setOnline(action.isOnline);
      case 'lose':
        return device.loseNextResponse();
      case 'hold':
        return device.holdResponses();
      case 'release':
        return device.releaseResponses();
      case 'reopen':
        return session.close().then(openEditor);
      case 'restart':
        return restartApp();
      case 'crash':
        device.killAfterWrites(action.writeCount);
        await device.releaseResponses();
        await advanceTime(1_000);
        return restartApp();
    }
  }

  async function settleSync(choice: 'mine' | 'server') {
    await device.releaseResponses();
    await session.save();
    await device.setOnline(true);
    await session.resolveConflict(choice).catch(ignoreFailure);
    await advanceTime();
    await session.loadNewerText();
  }

  await openEditor();
  return {
    runAction,
    settleSync,
    getResult: () => ({ status: session.store.getState().status, body: session.getText().body }),
    wipe: () => device.engine.wipe(),
  };
}

beforeEach(() => jest.useFakeTimers());

it(
  'ends with two devices in sync and every saved insertion in the chapter or its history',
  async () => {
    const property = fc.asyncProperty(
      scheduleArbitrary,
      choiceArbitrary,
      async (schedule, finalChoice) => {
        const server = createFakeAuthoringServer();
        const chapter = server.addWork();
        const savedWords = new Set<string>();
        const authors = [
          await createAuthor(server, chapter, savedWords),
          await createAuthor(server, chapter, savedWords),
        ];

        for (const [authorIndex, action] of schedule) await authors[authorIndex]!.runAction(action);
        for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
          for (const author of authors) await author.settleSync(finalChoice);
        }

        const { body, versions } = server.getChapter(chapter.chapterId);
        const keptWords = new Set([{ body }, ...versions].flatMap((text) => splitWords(text.body)));
        expect([...savedWords].filter((word) => !keptWords.has(word))).toEqual([]);
        for (const author of authors) {
          expect(author.getResult()).toEqual({ status: 'synced', body });
          await author.wipe();
        }
      },
    );

    const resetBetweenSchedules = () => void jest.clearAllMocks().clearAllTimers();
    await fc.assert(property.afterEach(resetBetweenSchedules), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    });
  },
  SCHEDULE_COUNT * TIMEOUT_MS_PER_SCHEDULE,
);
