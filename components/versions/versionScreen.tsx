import { useState } from 'react';

import { ChapterPreview } from '@/components/editor/chapterPreview';
import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { ErrorState } from '@/components/ui/queryStates';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useDraftSession } from '@/hooks/authoring/useDraftSession';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';
import { useVersion } from '@/hooks/versions/useVersion';
import type { ChapterVersion } from '@/lib/api/schema.gen';
import type { Option } from '@/lib/labels/option';
import { getLanguageDirection } from '@/lib/text/direction';

import { RestoreButton } from './restoreButton';
import { VersionDifferences } from './versionDifferences';
import { formatVersionTime } from './versionLabels';

type VersionTab = 'differences' | 'preview';

const TAB_OPTIONS: Option<VersionTab>[] = [
  { value: 'differences', label: 'Differences' },
  { value: 'preview', label: 'Preview' },
];

type VersionScreenProps = { workId: string; chapterId: string; versionId: string };

export function VersionScreen({ workId, chapterId, versionId }: VersionScreenProps) {
  const [tab, setTab] = useState<VersionTab>('differences');
  const query = useVersion(chapterId, versionId);
  const draft = useDraftSession(workId, chapterId);
  const { work } = useLocalWork(workId);
  const language = work?.language ?? null;
  const chapterIndex = work?.chapters.findIndex(({ id }) => id === chapterId) ?? 0;

  function renderTab(version: ChapterVersion) {
    if (tab === 'preview')
      return (
        <ChapterPreview
          text={version}
          chapterNumber={Math.max(chapterIndex, 0) + 1}
          language={language}
        />
      );
    if (draft.status === 'loading') return <ListSkeleton />;
    if (draft.status === 'error') return <ErrorState error={draft.error} onRetry={draft.retry} />;
    return (
      <VersionDifferences
        currentText={draft.session.getText()}
        version={version}
        direction={getLanguageDirection(language)}
      />
    );
  }

  return (
    <Screen
      header={
        <Header title={query.data ? formatVersionTime(query.data) : 'Version'}>
          {query.data && <UnderlineTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />}
        </Header>
      }
      isFooterRaised
      footer={
        query.data &&
        draft.status === 'ready' && (
          <RestoreButton
            workId={workId}
            chapterId={chapterId}
            session={draft.session}
            version={query.data}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<ListSkeleton />}
        offlineState={<NeedsConnectionState message="This version isn’t on this device." />}
      >
        {renderTab}
      </QueryView>
    </Screen>
  );
}
