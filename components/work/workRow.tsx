import { memo } from 'react';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { WorkSummary } from '@/lib/api/schema.gen';
import { describeWork } from '@/lib/format/work';
import { CATEGORY_LABELS } from '@/lib/labels/categories';
import { COMPLETION_LABELS } from '@/lib/labels/work';
import { openWork } from '@/lib/navigation';

import { WorkFacts } from './workFacts';

export const WORK_ROW_COVER_WIDTH = 84;

export const WorkRow = memo(function WorkRow({ work }: { work: WorkSummary }) {
  return (
    <Touchable
      aria-label={describeWork(work)}
      accessibilityHint={work.summary}
      onPress={() => openWork(work.id)}
      className="flex-row items-center gap-4 px-5 py-2.5"
    >
      <Cover work={work} authorName={work.author.displayName} width={WORK_ROW_COVER_WIDTH} />
      <View className="flex-1 items-start gap-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {work.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {work.author.displayName}
        </Text>
        {work.summary !== '' && (
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {work.summary}
          </Text>
        )}
        <WorkFacts
          totals={work}
          facts={[CATEGORY_LABELS[work.category], COMPLETION_LABELS[work.completion]]}
        />
      </View>
    </Touchable>
  );
});
