import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 28;
export const FONT_SIZE_STEP = 2;
export const LINE_SPACINGS = [1.2, 1.5, 1.8] as const;
export const SPEECH_RATES = [0.75, 1, 1.25, 1.5, 2] as const;

const STORAGE_KEY = 'readerPreferences';

/** Each field falls back to its default alone, so one invalid value does not reset the others. */
const preferencesSchema = z.object({
  fontSize: z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).multipleOf(FONT_SIZE_STEP).catch(18),
  typeface: z.enum(['serif', 'sans']).catch('serif'),
  lineSpacing: z.literal(LINE_SPACINGS).catch(1.5),
  theme: z.enum(['light', 'sepia', 'dark']).catch('dark'),
  speechRate: z.literal(SPEECH_RATES).catch(1),
});

export type ReaderPreferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export const preferencesStore = createStore(() => ({
  preferences: DEFAULT_PREFERENCES,
  isLoaded: false,
}));

/** Unreadable storage leaves the defaults in effect: it must not prevent reading. */
export async function loadPreferences(): Promise<void> {
  const preferences = await AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => preferencesSchema.parse(JSON.parse(json ?? '{}')))
    .catch(() => DEFAULT_PREFERENCES);
  preferencesStore.setState({ preferences, isLoaded: true });
}

/** Applies `changes` at once. Rejects if they could not be stored. */
export async function savePreferences(changes: Partial<ReaderPreferences>): Promise<void> {
  const preferences = { ...preferencesStore.getState().preferences, ...changes };
  preferencesStore.setState({ preferences });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
