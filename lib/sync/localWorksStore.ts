import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { DraftStore } from '@/lib/sync/draftStore';
import { buildLocalWork, type WorkSources } from '@/lib/sync/localWork';
import type { SyncedWorkStore } from '@/lib/sync/syncedWorkStore';
import type { LocalWork } from '@/lib/sync/types';
import type { WriteQueue } from '@/lib/sync/writeQueue';
import { isAuthoringWrite } from '@/lib/sync/writes';

type Options = { syncedWorks: SyncedWorkStore; drafts: DraftStore; queue: WriteQueue };
type BuiltWork = { sources: WorkSources; work: LocalWork | null };

export type LocalWorksStore = ReturnType<typeof createLocalWorksStore>;

function isSameSources(first: WorkSources, second: WorkSources) {
  return (
    first.syncedWork === second.syncedWork &&
    shallow(first.writes, second.writes) &&
    shallow(first.drafts, second.drafts)
  );
}

/** What the screens show: newest first, and an unchanged work or chapter keeps its identity. */
export function createLocalWorksStore({ syncedWorks, drafts, queue }: Options) {
  const store = createStore<{ works: LocalWork[] }>(() => ({ works: [] }));
  let builtWorks = new Map<string, BuiltWork>();

  function collectSources() {
    const sourcesById = new Map<string, WorkSources>();
    function getSources(workId: string) {
      const sources = sourcesById.get(workId) ?? {
        workId,
        syncedWork: syncedWorks.getWork(workId),
        writes: [],
        drafts: [],
      };
      sourcesById.set(workId, sources);
      return sources;
    }

    for (const workId of syncedWorks.getWorkIds()) getSources(workId);
    for (const draft of drafts.getSummaries()) getSources(draft.workId).drafts.push(draft);
    for (const write of queue.getPendingWrites().filter(isAuthoringWrite)) {
      getSources(write.workId).writes.push(write);
    }
    return [...sourcesById.values()];
  }

  function buildIfChanged(sources: WorkSources): BuiltWork {
    const previous = builtWorks.get(sources.workId);
    if (previous && isSameSources(previous.sources, sources)) return previous;
    return { sources, work: replaceEqualDeep(previous?.work, buildLocalWork(sources)) };
  }

  function updateWorks() {
    builtWorks = new Map(
      collectSources().map((sources) => [sources.workId, buildIfChanged(sources)]),
    );
    const works = [...builtWorks.values()]
      .flatMap(({ work }) => work ?? [])
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    if (!shallow(works, store.getState().works)) store.setState({ works });
  }

  syncedWorks.store.subscribe(updateWorks);
  drafts.store.subscribe(updateWorks);
  queue.store.subscribe(updateWorks);

  return { store, getWork: (workId: string) => builtWorks.get(workId)?.work ?? null };
}
