import { useIsFocused } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/iconButton';
import { useConflictListener } from '@/hooks/editor/useConflictListener';
import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import type { OpenChapter } from '@/hooks/editor/useOpenChapter';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { ChapterText } from '@/lib/sync/types';
import { getLanguageDirection } from '@/lib/text/direction';

import { ChapterPreview } from './chapterPreview';
import { ChapterSummaryRow } from './chapterSummaryRow';
import { DraftBadge } from './draftBadge';
import { DraftNotice } from './draftNotice';
import { EditorHeader } from './editorHeader';
import { EditorPage } from './editorPage';
import type { EditorSheet } from './editorSheet';
import { EditorSheets } from './editorSheets';
import { ReleaseNotice } from './releaseNotice';
import { WritingArea } from './writingArea';

type DraftEditorProps = OpenChapter & { session: DraftSession };

export function DraftEditor({ work, chapter, isInTrash, session }: DraftEditorProps) {
  const palette = useReaderPalette();
  const isFocused = useIsFocused();
  const hasSidebar = useHasSidebar();
  const [openSheet, setOpenSheet] = useState<EditorSheet | null>(null);
  const [previewText, setPreviewText] = useState<ChapterText | null>(null);
  const chapterNumber = work.chapters.indexOf(chapter) + 1;
  const isPreviewing = previewText !== null;

  function togglePreview() {
    Keyboard.dismiss();
    setPreviewText(isPreviewing ? null : session.getText());
  }

  useBackHandler(isFocused && isPreviewing, togglePreview);
  useConflictListener(session, () => {
    // A sheet that replaced the keyboard mid-sentence would take the next tap as a choice.
    if (!KeyboardController.isVisible()) setOpenSheet((sheet) => sheet ?? 'conflict');
  });

  return (
    <EditorPage>
      <EditorHeader>
        <DraftBadge session={session} />
        {hasSidebar && chapter.isEdited && (
          <Button
            label="Publish changes"
            size="small"
            className="mx-2"
            onPress={() => setOpenSheet('publishChanges')}
          />
        )}
        <IconButton
          icon={isPreviewing ? PenLine : Eye}
          label={isPreviewing ? 'Edit' : 'Preview'}
          tint={palette.text}
          onPress={togglePreview}
        />
        <IconButton
          icon={EllipsisVertical}
          label="Chapter options"
          tint={palette.text}
          onPress={() => setOpenSheet('menu')}
        />
      </EditorHeader>
      <DraftNotice
        session={session}
        isInTrash={isInTrash}
        onReviewConflict={() => setOpenSheet('conflict')}
      />
      <View className="flex-1">
        {/* The input stays mounted under the preview, to keep its scroll position and cursor. */}
        <View className="flex-1" aria-hidden={isPreviewing}>
          <WritingArea
            session={session}
            direction={getLanguageDirection(work.language)}
            summary={
              <ChapterSummaryRow
                session={session}
                chapterNumber={chapterNumber}
                isPublished={chapter.published}
                onTogglePublished={(isPublished) =>
                  setOpenSheet(isPublished ? 'publish' : 'unpublish')
                }
              />
            }
            footer={<ReleaseNotice chapter={chapter} onOpenSheet={setOpenSheet} />}
          />
        </View>
        {isPreviewing && (
          <View className="absolute inset-0">
            <ChapterPreview
              text={previewText}
              chapterNumber={chapterNumber}
              language={work.language}
            />
          </View>
        )}
      </View>
      <EditorSheets
        work={work}
        chapter={chapter}
        session={session}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onCloseSheet={(closedSheet) =>
          setOpenSheet((sheet) => (sheet === closedSheet ? null : sheet))
        }
      />
    </EditorPage>
  );
}
