import { type ReactNode, useState } from 'react';

import { SubjectRow } from '@/components/claims/subjectRow';
import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { useAuthorProfile } from '@/hooks/discovery/useAuthorProfile';
import { useWork } from '@/hooks/work/useWork';
import { getRefusalCode } from '@/lib/api/refusal';

import { CopyrightReportForm } from './copyrightReportForm';
import { OtherReportForm } from './otherReportForm';

type SubjectLoaderProps<Data> = {
  title: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Keeps the first result, so that the form and its text stay if the subject becomes unavailable. */
function SubjectLoader<Data>({ title, query, children }: SubjectLoaderProps<Data>) {
  const [data, setData] = useState<Data>();
  if (data) return children(data);
  if (query.data && !getRefusalCode(query.error)) setData(query.data);

  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function WorkReportScreen({
  workId,
  isCopyright,
}: {
  workId: string;
  isCopyright: boolean;
}) {
  const query = useWork(workId);
  const title = isCopyright ? 'Report copyright' : 'Report story';
  const Form = isCopyright ? CopyrightReportForm : OtherReportForm;
  return (
    <SubjectLoader title={title} query={query}>
      {(work) => (
        <Form
          title={title}
          subject={{ type: 'work', id: work.id, name: work.title }}
          heading={
            <SubjectRow
              title={work.title}
              details={[work.author.displayName]}
              work={work}
              author={work.author}
            />
          }
        />
      )}
    </SubjectLoader>
  );
}

export function AuthorReportScreen({ handle }: { handle: string }) {
  const { query } = useAuthorProfile(handle);
  const title = 'Report author';
  return (
    <SubjectLoader title={title} query={query}>
      {({ author }) => (
        <OtherReportForm
          title={title}
          subject={{ type: 'author', id: author.id, name: author.displayName }}
          heading={
            <SubjectRow
              title={author.displayName}
              details={[`@${author.handle}`]}
              author={author}
            />
          }
        />
      )}
    </SubjectLoader>
  );
}
