import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Analytics } from '@/lib/api/schema.gen';
import { formatAverageRating, formatNumber } from '@/lib/format/numbers';

import { ChapterReadsCard } from './chapterReadsCard';
import { RatingsCard } from './ratingsCard';
import { ReadsCard } from './readsCard';

function TotalCard({ label, value }: { label: string; value: string }) {
  return (
    <Card className="grow pr-2">
      <View accessible aria-label={`${label}: ${value}`} role="group" className="min-w-[68px]">
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text variant="heading" role={undefined}>
          {value}
        </Text>
      </View>
    </Card>
  );
}

export function AnalyticsReport({ report }: { report: Analytics }) {
  return (
    <View className="gap-3">
      <ReadsCard report={report} />
      <View className="flex-row flex-wrap gap-3">
        <TotalCard label="Saves" value={formatNumber(report.saveCount)} />
        <TotalCard
          label="Average"
          value={report.ratingCount === 0 ? 'None' : formatAverageRating(report)}
        />
        <TotalCard label="Ratings" value={formatNumber(report.ratingCount)} />
      </View>
      <RatingsCard report={report} />
      {report.chapters.length > 0 && <ChapterReadsCard chapters={report.chapters} />}
    </View>
  );
}

export function AnalyticsSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-[270px] rounded-card" />
      <View className="flex-row gap-3">
        <Skeleton className="h-[78px] flex-1 rounded-card" />
        <Skeleton className="h-[78px] flex-1 rounded-card" />
        <Skeleton className="h-[78px] flex-1 rounded-card" />
      </View>
      <Skeleton className="h-56 rounded-card" />
    </View>
  );
}
