import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ErrorState, RefusedState } from '@/components/ui/queryStates';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useDraftSession } from '@/hooks/authoring/useDraftSession';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';
import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import { useOpenChapter, type OpenChapter } from '@/hooks/editor/useOpenChapter';
import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { useIsOnline } from '@/providers/connectivity';

import { ChapterSidebar } from './chapterSidebar';
import { DraftEditor } from './draftEditor';
import { EditorFallback, EditorSkeleton } from './editorFallback';
import { UnreadableDraftState } from './unreadableDraftState';

function DraftLoader(openChapter: OpenChapter) {
  const draft = useDraftSession(openChapter.work.id, openChapter.chapter.id);
  const { isLoaded: hasPreferences } = useReaderPreferences();

  if (draft.status === 'error') {
    return (
      <EditorFallback>
        {openChapter.chapter.problem === 'unreadable' ? (
          <UnreadableDraftState chapter={openChapter.chapter} onRetry={draft.retry} />
        ) : (
          <ErrorState error={draft.error} onRetry={draft.retry} />
        )}
      </EditorFallback>
    );
  }
  if (draft.status === 'loading' || !hasPreferences) return <EditorSkeleton />;
  return <DraftEditor {...openChapter} session={draft.session} />;
}

export function ChapterEditorScreen({ workId, chapterId }: { workId: string; chapterId: string }) {
  const localWork = useLocalWork(workId);
  const openChapter = useOpenChapter(localWork.work, chapterId);
  const hasSidebar = useHasSidebar();
  const isOnline = useIsOnline();

  function renderMissingState() {
    if (localWork.status === 'error') {
      return <ErrorState error={localWork.error} onRetry={localWork.retry} />;
    }
    if (isOnline) return <RefusedState reason="not_found" />;
    return <NeedsConnectionState message="This chapter isn’t on this device yet." />;
  }

  function renderEditor() {
    if (openChapter) return <DraftLoader key={chapterId} {...openChapter} />;
    if (localWork.status === 'loading') return <EditorSkeleton />;
    return <EditorFallback>{renderMissingState()}</EditorFallback>;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, flexDirection: 'row' }}>
      {hasSidebar && (
        <ChapterSidebar
          work={localWork.work}
          isLoading={localWork.status === 'loading'}
          selectedChapterId={chapterId}
        />
      )}
      <View className="flex-1">{renderEditor()}</View>
    </KeyboardAvoidingView>
  );
}
