import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { startStoredTextSync } from '@/lib/downloads/storedTextSync';
import { loadPreferences } from '@/lib/reader/preferences';
import {
  createReadingEngine,
  reportStorageError,
  type ReadingEngine,
} from '@/lib/reading/readingEngine';
import { useSession } from '@/providers/sessionProvider';
import { SyncEngineContext } from '@/providers/syncProvider';

const ReadingEngineContext = createContext<ReadingEngine | null>(null);

/** Remounts with each account, and provides no engine while nobody is signed in. */
export function ReadingProvider({ children }: { children: ReactNode }) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const syncEngine = useContext(SyncEngineContext);
  const [engine] = useState(() => syncEngine && createReadingEngine(syncEngine, api));

  useEffect(() => {
    if (!engine) return;
    void loadPreferences();
    void engine.progress.loadRecords();
    engine.storage.deleteWorksWithoutText().catch(reportStorageError);
    return startStoredTextSync({ api, queryClient, downloads: engine.downloads });
  }, [engine, api, queryClient]);

  return <ReadingEngineContext value={engine}>{children}</ReadingEngineContext>;
}

export function useReading(): ReadingEngine {
  const engine = useContext(ReadingEngineContext);
  if (!engine) throw new Error('useReading requires a ReadingProvider and a signed-in user.');
  return engine;
}
