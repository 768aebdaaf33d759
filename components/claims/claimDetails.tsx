import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Text } from '@/components/ui/text';
import type { Claim } from '@/lib/api/schema.gen';
import { CLAIM_KIND_LABELS } from '@/lib/claims/labels';

import { ClaimTimeline } from './claimTimeline';

export function DetailSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeader title={title} />
      <Card className="gap-3.5 p-3.5">{children}</Card>
    </View>
  );
}

/** Users' text is selectable but never a link: an address in a report may be hostile. */
export function Detail({ label, text }: { label: string; text: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** Only moderators get `claimantName`. */
export function ClaimDetails({ claim, claimantName }: { claim: Claim; claimantName?: string }) {
  const { kind, description, originalSource, appealText, timeline, viewerRole } = claim;
  return (
    <>
      <DetailSection title={viewerRole === 'claimant' ? 'Your report' : 'Report'}>
        <Detail label={CLAIM_KIND_LABELS[kind]} text={description} />
        {originalSource !== '' && <Detail label="Original source" text={originalSource} />}
        {claimantName !== undefined && <Detail label="Filed by" text={claimantName} />}
      </DetailSection>
      {appealText !== null && (
        <DetailSection title={viewerRole === 'author' ? 'Your appeal' : 'Author’s appeal'}>
          <Text selectable>{appealText}</Text>
        </DetailSection>
      )}
      <DetailSection title="Timeline">
        <ClaimTimeline timeline={timeline} />
      </DetailSection>
    </>
  );
}
