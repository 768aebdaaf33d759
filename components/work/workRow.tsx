import { memo } from 'react';

import { Text } from '@/components/ui/text';
import type { WorkSummary } from '@/lib/api/schema.gen';
import { describeWork } from '@/lib/format/work';
import { CATEGORY_LABELS } from '@/lib/labels/categories';
import { COMPLETION_LABELS } from '@/lib/labels/work';

import { CoverRow } from './coverRow';
import { WorkFacts } from './workFacts';

export const WORK_ROW_COVER_WIDTH = 84;

export const WorkRow = memo(function WorkRow({ work }: { work: WorkSummary }) {
  return (
    <CoverRow
      work={work}
      coverWidth={WORK_ROW_COVER_WIDTH}
      aria-label={describeWork(work)}
      accessibilityHint={work.summary}
    >
      {work.summary !== '' && (
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          {work.summary}
        </Text>
      )}
      <WorkFacts
        totals={work}
        facts={[CATEGORY_LABELS[work.category], COMPLETION_LABELS[work.completion]]}
      />
    </CoverRow>
  );
});
