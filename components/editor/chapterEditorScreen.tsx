import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ErrorState, RefusedState } from '@/components/ui/queryStates';
import { useDraftSession } from '@/hooks/authoring/useDraftSession';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';
import { useOpenChapter, type OpenChapter } from '@/hooks/editor/useOpenChapter';
import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { useIsTablet } from '@/hooks/ui/useIsTablet';

import { ChapterSidebar } from './chapterSidebar';
import { DraftEditor } from './draftEditor';
import { EditorFallback, EditorSkeleton } from './editorFallback';

function DraftLoader(openChapter: OpenChapter) {
  const draft = useDraftSession(openChapter.work.id, openChapter.chapter.id);
  const { isLoaded: hasPreferences } = useReaderPreferences();

  if (draft.status === 'error') {
    return (
      <EditorFallback>
        <ErrorState error={draft.error} onRetry={draft.retry} />
      </EditorFallback>
    );
  }
  if (draft.status === 'loading' || !hasPreferences) return <EditorSkeleton />;
  return <DraftEditor {...openChapter} session={draft.session} />;
}

export function ChapterEditorScreen({ workId, chapterId }: { workId: string; chapterId: string }) {
  const localWork = useLocalWork(workId);
  const openChapter = useOpenChapter(localWork.work, chapterId);
  const isTablet = useIsTablet();

  function renderEditor() {
    if (openChapter) return <DraftLoader key={chapterId} {...openChapter} />;
    if (localWork.status === 'loading') return <EditorSkeleton />;
    return (
      <EditorFallback>
        {localWork.status === 'error' ? (
          <ErrorState error={localWork.error} onRetry={localWork.retry} />
        ) : (
          <RefusedState reason="not_found" />
        )}
      </EditorFallback>
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
      {isTablet && <ChapterSidebar work={localWork.work} selectedChapterId={chapterId} />}
      <View className="flex-1">{renderEditor()}</View>
    </KeyboardAvoidingView>
  );
}
