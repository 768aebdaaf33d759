import { useEffect, useState } from 'react';

import { createBodyEditor, type BodyEditor } from '@/lib/editor/bodyEditor';
import type { DraftSession } from '@/lib/sync/draftSessions';

/** Connects an editor to `session` in both directions. The caller remounts for another session. */
export function useBodyEditor(session: DraftSession): BodyEditor {
  const [editor] = useState(() =>
    createBodyEditor(session.getText().body, (body) => session.setText({ body })),
  );

  useEffect(() => {
    const loadSessionText = () => editor.loadText(session.getText().body);
    loadSessionText();
    const unsubscribe = session.store.subscribe((state, previousState) => {
      if (state.loadCount !== previousState.loadCount) loadSessionText();
    });
    return () => {
      unsubscribe();
      editor.flushSnapshot();
    };
  }, [editor, session]);

  return editor;
}
