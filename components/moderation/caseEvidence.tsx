import { router } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ClaimCard } from '@/components/claims/claimCard';
import { ListRow } from '@/components/ui/listRow';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { PublicationRecordCard } from '@/components/write/publicationRecordCard';
import { usePublicationRecords } from '@/hooks/authoring/usePublicationRecords';
import { flattenPages } from '@/lib/api/pagination';
import type { ModerationCase } from '@/lib/api/schema.gen';
import { formatShortDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { formatChapterTitle } from '@/lib/format/reading';
import { openWork } from '@/lib/navigation';

import { AuthorWorkCard } from './authorWorkCard';

const listStyle = { paddingTop: 12 };
const getId = ({ id }: { id: string }) => id;

type EvidenceProps = { moderationCase: ModerationCase };

export function CaseChapters({ moderationCase: { claim, chapters } }: EvidenceProps) {
  if (chapters.length === 0) return <StateView icon={BookX} title="No published chapters." />;
  return (
    <ScreenList
      data={chapters}
      keyExtractor={getId}
      contentContainerStyle={listStyle}
      renderItem={({ item, index }) => (
        <ListRow
          title={formatChapterTitle(item.title, index + 1)}
          subtitle={`Published ${formatShortDate(item.publishedAt)} · ${formatCount(item.wordCount, 'word')}`}
          onPress={() => router.push(`/moderation/${claim.id}/chapter/${item.id}`)}
        />
      )}
    />
  );
}

export function CaseHistory({ workId }: { workId: string }) {
  const query = usePublicationRecords(workId);
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(data) => (
        <ScreenList
          data={flattenPages(data)}
          keyExtractor={getId}
          contentContainerStyle={listStyle}
          renderItem={({ item }) => <PublicationRecordCard record={item} />}
          {...getPagedListProps(query)}
        />
      )}
    </QueryView>
  );
}

export function CaseAuthorWorks({ moderationCase: { claim, authorWorks } }: EvidenceProps) {
  if (authorWorks.length === 0) return <StateView icon={BookX} title="No work to review." />;
  return (
    <ScreenList
      data={authorWorks}
      keyExtractor={getId}
      contentContainerStyle={listStyle}
      renderItem={({ item }) => (
        <AuthorWorkCard
          work={item}
          author={claim.author}
          onPress={() => openWork(item.id)}
          className="mx-5"
        />
      )}
    />
  );
}

export function CaseTakedowns({ moderationCase: { earlierTakedowns } }: EvidenceProps) {
  if (earlierTakedowns.length === 0) {
    return <StateView icon={ShieldCheck} title="This author has no other takedowns." />;
  }
  return (
    <ScreenList
      data={earlierTakedowns}
      keyExtractor={getId}
      contentContainerStyle={listStyle}
      renderItem={({ item }) => (
        <ClaimCard claim={item} onPress={() => router.push(`/moderation/${item.id}`)} />
      )}
    />
  );
}
