import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useRef, useState } from 'react';
import { Keyboard, View, type FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { LeaveGuard } from '@/components/ui/leaveGuard';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ChapterList } from '@/components/write/chapterList';
import { LocalWorkView } from '@/components/write/localWorkView';
import { PublishSheet } from '@/components/write/publishSheet';
import { WorkDetailsForm } from '@/components/write/workDetailsForm';
import { WorkMenu } from '@/components/write/workMenu';
import { useWorkForm } from '@/hooks/authoring/useWorkForm';
import { showFailure } from '@/lib/authoring/showFailure';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';

const TITLE = 'Edit work';

export function WorkEditorScreen({ workId }: { workId: string }) {
  return (
    <LocalWorkView workId={workId} title={TITLE} skeleton={<WorkEditorSkeleton />}>
      {(work) => <WorkEditor key={work.id} work={work} />}
    </LocalWorkView>
  );
}

function WorkEditor({ work }: { work: LocalWork }) {
  const form = useWorkForm(work);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const listRef = useRef<FlatList<LocalChapter>>(null);
  const [publishSheet, setPublishSheet] = useState({ isOpen: false, openCount: 0 });

  function openScreen(path: string) {
    Keyboard.dismiss();
    form.saveTexts();
    router.push(path);
  }

  async function startPublishing() {
    Keyboard.dismiss();
    if (await form.prepareToPublish()) {
      setPublishSheet(({ openCount }) => ({ isOpen: true, openCount: openCount + 1 }));
    } else {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }

  function renderMainAction() {
    // Above the keyboard of a small phone, the footer would cover the summary.
    if (isKeyboardVisible) return null;
    if (work.visibility === 'draft' || work.visibility === 'unpublished') {
      return <Button label="Publish" onPress={() => startPublishing().catch(showFailure)} />;
    }
    if (work.visibility === 'published' && work.chapters.some(({ published }) => published)) {
      const openWork = () => openScreen(`/work/${work.id}`);
      return <Button label="View as a reader" variant="secondary" onPress={openWork} />;
    }
    return null;
  }

  const headerActions = (
    <>
      <IconButton
        icon={History}
        label="Publication history"
        onPress={() => openScreen(`/write/${work.id}/history`)}
      />
      <WorkMenu work={work} />
    </>
  );

  return (
    <Screen
      header={<Header title={TITLE} actions={headerActions} />}
      footer={renderMainAction()}
      isFooterRaised
    >
      <ChapterList
        ref={listRef}
        work={work}
        onSelectChapter={(chapterId) => openScreen(`/write/${work.id}/chapter/${chapterId}`)}
        header={<WorkDetailsForm work={work} form={form} />}
      />
      <PublishSheet
        key={publishSheet.openCount}
        work={work}
        isOpen={publishSheet.isOpen}
        onClose={() => setPublishSheet((current) => ({ ...current, isOpen: false }))}
      />
      <LeaveGuard
        isActive={form.hasUnsavableText}
        title="Leave without this change?"
        message="The title or summary can’t be saved as it is. If you leave, the last saved one stays."
      />
    </Screen>
  );
}

function WorkEditorSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3.5 px-5">
      <View className="flex-row gap-4">
        <Skeleton className="h-[150px] w-[100px]" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-12" />
          <Skeleton className="h-28" />
        </View>
      </View>
      <Skeleton className="h-56" />
      <Skeleton className="h-6 w-1/3" />
    </View>
  );
}
