import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { findLargestDropIndex } from '@/lib/analytics/insights';
import type { ChapterReads } from '@/lib/api/schema.gen';
import { formatCount } from '@/lib/format/numbers';
import { formatChapterTitle } from '@/lib/format/reading';

import { Chart } from './chart';
import { NoDataNote } from './noDataNote';

const MAX_AXIS_LABEL_COUNT = 15;

export function ChapterReadsCard({ chapters }: { chapters: ChapterReads[] }) {
  const values = chapters.map(({ readCount }) => readCount);
  const getTitle = (index: number) => formatChapterTitle(chapters[index]?.title ?? '', index + 1);
  const dropIndex = findLargestDropIndex(chapters);

  return (
    <Card className="gap-3">
      <View>
        <Text variant="cardTitle" role="heading">
          Chapter by chapter
        </Text>
        <Text variant="caption" color="textTertiary">
          All reads since publication
        </Text>
      </View>
      {values.some((readCount) => readCount > 0) ? (
        <Chart
          key={values.length}
          label="Reads per chapter"
          shape="bars"
          color="accent"
          values={values}
          axisLabels={
            values.length <= MAX_AXIS_LABEL_COUNT
              ? values.map((_, index) => String(index + 1))
              : ['1', String(values.length)]
          }
          describeValue={(index) =>
            `${getTitle(index)}: ${formatCount(values[index] ?? 0, 'read')}`
          }
          summary={
            dropIndex === null
              ? 'Reads hold steady to the last chapter.'
              : `The biggest drop comes after “${getTitle(dropIndex)}”.`
          }
        />
      ) : (
        <NoDataNote message="No chapter has been read yet." />
      )}
    </Card>
  );
}
