import { Mutex } from 'async-mutex';

export type KeyedMutex = ReturnType<typeof createKeyedMutex>;

/** Runs tasks with the same key one at a time, in call order. It is not reentrant. */
export function createKeyedMutex() {
  const mutexesByKey = new Map<string, Mutex>();

  return {
    runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
      const mutex = mutexesByKey.get(key) ?? new Mutex();
      mutexesByKey.set(key, mutex);
      return mutex.runExclusive(task);
    },
  };
}
