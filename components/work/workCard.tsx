import { memo } from 'react';

import { Cover } from '@/components/cover/cover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import type { WorkSummary } from '@/lib/api/schema.gen';
import { describeWork } from '@/lib/format/work';
import { COMPLETION_LABELS } from '@/lib/labels/work';
import { openWork } from '@/lib/navigation';

import { WorkFacts } from './workFacts';

type WorkCardProps = { work: WorkSummary; width: number };

export const WorkCard = memo(function WorkCard({ work, width }: WorkCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={describeWork(work)}
      onPress={() => openWork(work.id)}
      className="items-start gap-0.5"
      style={{ width }}
    >
      <Cover work={work} authorName={work.author.displayName} width={width} />
      <Text weight="semibold" numberOfLines={hasLargeText ? 3 : 1} className="mt-1.5">
        {work.title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
        {work.author.displayName}
      </Text>
      <WorkFacts totals={work} facts={[COMPLETION_LABELS[work.completion]]} />
    </Touchable>
  );
});
