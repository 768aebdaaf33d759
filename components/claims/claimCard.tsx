import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { AppealLink } from '@/components/write/appealLink';
import type { Claim } from '@/lib/api/schema.gen';
import { canAppeal } from '@/lib/claims/appeal';

import { ClaimHeading } from './claimHeading';
import { ClaimTimeline } from './claimTimeline';
import { SubjectRowSkeleton } from './subjectRow';

export function ClaimCard({ claim, onPress }: { claim: Claim; onPress: () => void }) {
  return (
    <Card className="mx-5 mb-3 p-0">
      <Touchable onPress={onPress} className="gap-3.5 p-3.5">
        <ClaimHeading claim={claim} />
        <ClaimTimeline timeline={claim.timeline} isCompact />
      </Touchable>
      {canAppeal(claim) && (
        <View className="border-t border-border px-3.5">
          <AppealLink takedown={{ claimId: claim.id, appealDeadline: claim.appealDeadline }} />
        </View>
      )}
    </Card>
  );
}

export function ClaimCardsSkeleton() {
  return (
    <View className="gap-3 px-5 pt-3">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3.5 p-3.5">
          <SubjectRowSkeleton />
          <Skeleton className="h-3 w-full" />
          <Skeleton className="h-3 w-4/5" />
        </Card>
      ))}
    </View>
  );
}
