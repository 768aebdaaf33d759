import { useStore } from 'zustand';

import { useReading } from '@/providers/readingProvider';

export function useLocalReadingByWork() {
  return useStore(useReading().progress.store, (state) => state.recordsByWork);
}

export function useIsLocalReadingLoaded() {
  return useStore(useReading().progress.store, (state) => state.isLoaded);
}
