import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Analytics } from '@/lib/api/schema.gen';
import { formatCount } from '@/lib/format/numbers';

import { Chart } from './chart';
import { NoDataNote } from './noDataNote';

export function RatingsCard({ report }: { report: Analytics }) {
  const values = report.ratingHistogram.map(({ ratingCount }) => ratingCount);
  const descriptions = report.ratingHistogram.map(
    ({ stars, ratingCount }) =>
      `${formatCount(stars, 'star')}, from ${formatCount(ratingCount, 'reader')}`,
  );

  return (
    <Card className="gap-3">
      <Text variant="cardTitle" role="heading">
        Rating distribution
      </Text>
      {report.ratingCount === 0 ? (
        <NoDataNote message="No ratings yet." />
      ) : (
        <Chart
          label="Ratings by half star"
          shape="bars"
          color="warning"
          values={values}
          axisLabels={report.ratingHistogram.map(({ stars }) => String(stars))}
          describeValue={(index) => descriptions[index] ?? ''}
          summary={`Most given: ${descriptions[values.lastIndexOf(Math.max(...values))]}`}
        />
      )}
    </Card>
  );
}
