import { useStore } from 'zustand';

import {
  preferencesStore,
  savePreferences,
  type ReaderPreferences,
} from '@/lib/reader/preferences';
import { showToast } from '@/lib/toast';

function updatePreferences(changes: Partial<ReaderPreferences>) {
  savePreferences(changes).catch(() => {
    showToast('This setting could not be saved. It lasts until you close the app.', {
      tone: 'error',
    });
  });
}

export function useReaderPreferences() {
  const { preferences, isLoaded } = useStore(preferencesStore);
  return { preferences, isLoaded, updatePreferences };
}
