import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  preferencesStore,
  savePreferences,
} from './preferences';

async function loadAfterRestart() {
  preferencesStore.setState(preferencesStore.getInitialState());
  await loadPreferences();
  return preferencesStore.getState().preferences;
}

describe('reader preferences', () => {
  it('keeps saved preferences across a restart', async () => {
    await savePreferences({ theme: 'sepia', fontSize: 20 });

    expect(await loadAfterRestart()).toEqual({
      ...DEFAULT_PREFERENCES,
      theme: 'sepia',
      fontSize: 20,
    });
  });

  it('resets only the invalid field', async () => {
    await AsyncStorage.setItem(
      'readerPreferences',
      JSON.stringify({ fontSize: 99, theme: 'light' }),
    );

    expect(await loadAfterRestart()).toEqual({ ...DEFAULT_PREFERENCES, theme: 'light' });
  });

  it('uses the defaults when the stored value is not JSON', async () => {
    await AsyncStorage.setItem('readerPreferences', '{');

    expect(await loadAfterRestart()).toEqual(DEFAULT_PREFERENCES);
  });
});
