import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { Text } from '@/components/ui/text';
import { useDiscardRefusedReport } from '@/hooks/claims/useUnsentReports';
import { CLAIM_KIND_LABELS } from '@/lib/claims/labels';
import type { UnsentReport } from '@/lib/claims/refusedReports';

import { Detail } from './claimDetails';

function RefusedReportActions({ claimId }: { claimId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardReport = useDiscardRefusedReport();
  return (
    <View className="flex-row gap-3">
      <Button
        label="Discard"
        variant="secondary"
        size="small"
        onPress={() => setIsConfirming(true)}
        className="flex-1"
      />
      <Button
        label="Edit"
        size="small"
        onPress={() => router.push(`/report?refusedId=${claimId}`)}
        className="flex-1"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this report?"
        message="What you wrote will be deleted from this device."
        confirmLabel="Discard report"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          discardReport(claimId);
        }}
      />
    </View>
  );
}

export function UnsentReportHeading({ report }: { report: UnsentReport }) {
  const { subjectName, refusalMessage } = report;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="cardTitle" numberOfLines={2} className="max-w-full">
          {subjectName}
        </Text>
        {refusalMessage ? (
          <Badge label="Not sent" tone="danger" />
        ) : (
          <Badge label="Waiting" tone="warning" icon={Clock} />
        )}
      </View>
      <Text variant="caption" color={refusalMessage ? 'danger' : 'textSecondary'}>
        {refusalMessage ?? 'This report will be sent when Talewick is reachable.'}
      </Text>
    </View>
  );
}

export function UnsentReportCard({ report }: { report: UnsentReport }) {
  const { claim, refusalMessage } = report;
  return (
    <Card className="mx-5 mb-3 gap-3 p-3.5">
      <UnsentReportHeading report={report} />
      <Detail label={CLAIM_KIND_LABELS[claim.kind ?? 'copyright']} text={claim.description} />
      {claim.originalSource ? <Detail label="Original source" text={claim.originalSource} /> : null}
      {refusalMessage ? <RefusedReportActions claimId={claim.id} /> : null}
    </Card>
  );
}
