import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/client';
import { createSyncEngine } from '@/lib/sync/syncEngine';

import { FAKE_API_URL } from './fakeApi';
import type { FakeAuthoringServer } from './fakeAuthoringServer';

let requestCount = 0;

/** Advances the fake clock, then lets all work that needs no further timer finish. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  let previousCount;
  do {
    previousCount = requestCount;
    await jest.advanceTimersByTimeAsync(0);
  } while (previousCount !== requestCount);
}

/** One run of the app. Once it is killed, it reaches neither the storage nor the server. */
function startProcess(accountId: string, fetch: (request: Request) => Promise<Response>) {
  const limits = { remainingWriteCount: Infinity };
  const assertRunning = () => {
    if (limits.remainingWriteCount < 0) throw new Error('The process was killed.');
  };
  const events = { onWriteDeferred: jest.fn(), onSavedToTrash: jest.fn() };
  const api = createApiClient({
    baseUrl: FAKE_API_URL,
    fetch(request) {
      assertRunning();
      return fetch(request);
    },
  });
  const engine = createSyncEngine({ accountId, api, onPublicationChanged() {}, ...events });

  function countWrites<Target extends object>(target: Target, methodName: keyof Target) {
    const method = target[methodName] as (...args: unknown[]) => unknown;
    const countedMethod = (...args: unknown[]) => {
      limits.remainingWriteCount -= 1;
      assertRunning();
      return method.apply(target, args);
    };
    Object.assign(target, { [methodName]: countedMethod });
  }
  countWrites(engine.storage, 'write');
  countWrites(engine.storage, 'remove');
  countWrites(engine.database, 'insert');
  countWrites(engine.database, 'delete');

  return { engine, events, limits };
}

export type SyncDevice = Awaited<ReturnType<typeof startDevice>>;

/** A device with storage of its own and a connection that a test can break. Needs fake timers. */
export async function startDevice(server: FakeAuthoringServer, accountId: string = randomUUID()) {
  const network = { isOnline: true, losesNextResponse: false, isHolding: false };
  const heldResponses: (() => void)[] = [];

  async function fetch(request: Request) {
    requestCount += 1;
    if (!network.isOnline) throw new TypeError('Network request failed');
    const response = await server.api.fetch(request);
    if (request.method === 'GET') return response;

    if (network.isHolding) await new Promise<void>((resolve) => heldResponses.push(resolve));
    if (!network.losesNextResponse) return response;
    network.losesNextResponse = false;
    throw new TypeError('Network request failed');
  }

  let process = startProcess(accountId, fetch);

  async function setOnline(isOnline: boolean) {
    network.isOnline = isOnline;
    if (isOnline) process.engine.resume();
    else process.engine.pause();
    await advanceTime();
  }

  // The first load compiles SQLite's WebAssembly in real time, which `advanceTime` cannot await.
  await process.engine.load();
  await setOnline(true);

  return {
    accountId,
    get engine() {
      return process.engine;
    },
    get events() {
      return process.events;
    },
    setOnline,
    /** The server commits the next write, but the device sees a network error. */
    loseNextResponse: () => void (network.losesNextResponse = true),
    /** The server commits writes, and their responses wait for `releaseResponses`. */
    holdResponses: () => void (network.isHolding = true),
    async releaseResponses() {
      network.isHolding = false;
      for (const release of heldResponses.splice(0)) release();
      await advanceTime();
    },
    /** Kills the app in the middle of whatever it does after that many more storage writes. */
    killAfterWrites: (count: number) => void (process.limits.remainingWriteCount = count),
    async restart() {
      process.limits.remainingWriteCount = -1;
      process.engine.pause();
      await advanceTime();
      process = startProcess(accountId, fetch);
      await process.engine.load();
      await setOnline(network.isOnline);
    },
  };
}
