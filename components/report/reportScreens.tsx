import { SubjectRow } from '@/components/claims/subjectRow';
import { UnsentReportHeading } from '@/components/claims/unsentReportCard';
import { NotFoundScreen } from '@/components/navigation/notFoundScreen';
import { Card } from '@/components/ui/card';
import type { ReportSubject } from '@/hooks/claims/useFileReport';
import { useRefusedReports } from '@/hooks/claims/useUnsentReports';
import { useAuthorProfile } from '@/hooks/discovery/useAuthorProfile';
import { useWork } from '@/hooks/work/useWork';
import type { RefusedReport } from '@/lib/claims/refusedReports';

import { CopyrightReportForm } from './copyrightReportForm';
import { OtherReportForm } from './otherReportForm';
import { SubjectLoader } from './subjectLoader';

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

function getSubject({ claim, subjectName: name }: RefusedReport): ReportSubject | null {
  if (claim.workId) return { type: 'work', id: claim.workId, name };
  return claim.authorId ? { type: 'author', id: claim.authorId, name } : null;
}

/** Needs no connection, and opens even if the report's subject is no longer available. */
export function RefusedReportScreen({ claimId }: { claimId: string }) {
  const query = useRefusedReports();
  const title = 'Edit report';

  function renderForm(reports: RefusedReport[]) {
    const report = reports.find(({ claim }) => claim.id === claimId);
    const subject = report && getSubject(report);
    if (!subject) return <NotFoundScreen />;
    const Form = report.claim.kind === 'copyright' ? CopyrightReportForm : OtherReportForm;
    const heading = (
      <Card className="p-3.5">
        <UnsentReportHeading report={report} />
      </Card>
    );
    return <Form title={title} subject={subject} heading={heading} refusedClaim={report.claim} />;
  }

  return (
    <SubjectLoader title={title} query={query}>
      {renderForm}
    </SubjectLoader>
  );
}
