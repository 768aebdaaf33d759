import { ClaimDetails, Detail, DetailSection } from '@/components/claims/claimDetails';
import { ClaimHeading } from '@/components/claims/claimHeading';
import { Card } from '@/components/ui/card';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import type { ClaimWorkMetadata, ModerationCase } from '@/lib/api/schema.gen';
import { CONTENT_RATING_LABELS, WARNING_LABELS } from '@/lib/labels/work';

function WorkMetadata({ metadata }: { metadata: ClaimWorkMetadata }) {
  const { contentRating, warnings, summary } = metadata;
  const warningList = warnings.map((warning) => WARNING_LABELS[warning]).join(', ');
  return (
    <DetailSection title="Work details">
      {contentRating && (
        <Detail label="Content rating" text={CONTENT_RATING_LABELS[contentRating]} />
      )}
      <Detail label="Warnings" text={warningList || 'None'} />
      {summary !== '' && <Detail label="Summary" text={summary} />}
    </DetailSection>
  );
}

export function CaseSummary({ moderationCase }: { moderationCase: ModerationCase }) {
  const { claim, claimant, metadata } = moderationCase;
  const claimantName = claimant
    ? `${claimant.displayName} (@${claimant.handle})`
    : 'Deleted account';
  return (
    <ScreenScrollView contentClassName="gap-2 px-5 pt-3">
      <Card className="p-3.5">
        <ClaimHeading claim={claim} />
      </Card>
      <ClaimDetails claim={claim} claimantName={claimantName} />
      {metadata && <WorkMetadata metadata={metadata} />}
    </ScreenScrollView>
  );
}
