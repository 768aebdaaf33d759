import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { WorkPatch } from '@/lib/api/schema.gen';
import { showFailure } from '@/lib/authoring/showFailure';
import { validateWork } from '@/lib/authoring/workValidation';
import type { LocalWork } from '@/lib/sync/types';
import { removeInvalidCharacters } from '@/lib/text/unicode';
import { useSync } from '@/providers/syncProvider';

const TEXT_FIELDS = ['title', 'summary'] as const;

type TextField = (typeof TEXT_FIELDS)[number];
type TypedTexts = Partial<Record<TextField, string>>;

export type WorkForm = ReturnType<typeof useWorkForm>;

/** Typed text overrides the work's fields until it is valid and stored, so a pull never overwrites it. */
export function useWorkForm(work: LocalWork) {
  const { works, saveOpenSessions } = useSync();
  const [typedTexts, setTypedTexts] = useState<TypedTexts>({});
  const [hasTriedPublishing, setHasTriedPublishing] = useState(false);
  // A blur and the tap that caused it both save; the second one joins the first.
  const runningSave = useRef<{ typedTexts: TypedTexts; promise: Promise<void> }>(null);

  const values = { ...work, ...typedTexts };
  const saveErrors = validateWork(values, work.visibility === 'published');
  const publishErrors = validateWork(values, true);

  async function storeTypedTexts() {
    const changes: WorkPatch = {};
    for (const field of TEXT_FIELDS) {
      if (!(field in typedTexts) || saveErrors[field]) continue;
      const text = removeInvalidCharacters(values[field]).trim();
      if (text !== work[field]) changes[field] = text;
    }
    if (Object.keys(changes).length > 0) await works.updateWork(work.id, changes);

    setTypedTexts((current) => {
      const unsavedFields = TEXT_FIELDS.filter(
        (field) => field in current && (saveErrors[field] || current[field] !== typedTexts[field]),
      );
      return Object.fromEntries(unsavedFields.map((field) => [field, current[field]]));
    });
  }

  function saveTexts() {
    if (runningSave.current?.typedTexts !== typedTexts) {
      const promise = storeTypedTexts().finally(() => (runningSave.current = null));
      runningSave.current = { typedTexts, promise };
    }
    return runningSave.current.promise;
  }

  const saveInBackground = () => void saveTexts().catch(showFailure);
  const saveOnLeave = useEffectEvent(saveInBackground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') saveOnLeave();
    });
    return () => {
      subscription.remove();
      saveOnLeave();
    };
  }, []);

  return {
    values,
    errors: hasTriedPublishing ? publishErrors : saveErrors,
    hasUnsavableText: TEXT_FIELDS.some((field) => field in typedTexts && saveErrors[field]),
    setText: (field: TextField, text: string) =>
      setTypedTexts((current) => ({ ...current, [field]: text })),
    saveTexts: saveInBackground,
    saveChoice: (changes: WorkPatch) => void works.updateWork(work.id, changes).catch(showFailure),
    /** Stores the typed text, shows what is missing, and returns whether the work is complete. */
    async prepareToPublish() {
      setHasTriedPublishing(true);
      // The rights confirmation preselects chapters by their saved text, once, when it opens.
      await Promise.all([saveTexts(), saveOpenSessions()]);
      return Object.keys(publishErrors).length === 0;
    },
  };
}
