import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getReadChangePercent } from '@/lib/analytics/insights';
import type { Analytics } from '@/lib/api/schema.gen';
import { formatShortDate } from '@/lib/format/dates';
import { formatCount, formatNumber } from '@/lib/format/numbers';

import { Chart } from './chart';
import { NoDataNote } from './noDataNote';

function ChangeBadge({ report }: { report: Analytics }) {
  const percent = getReadChangePercent(report);
  const period = `the ${report.days.length} days before`;
  if (percent === null) return null;
  if (percent === 0) return <Badge label={`Level with ${period}`} />;
  return percent > 0 ? (
    <Badge tone="success" icon={TrendingUp} label={`+${formatNumber(percent)}% on ${period}`} />
  ) : (
    <Badge icon={TrendingDown} label={`−${-percent}% on ${period}`} />
  );
}

export function ReadsCard({ report }: { report: Analytics }) {
  const values = report.days.map(({ readCount }) => readCount);
  const dates = report.days.map(({ day }) => formatShortDate(day));
  const dateRange = [...dates.slice(0, 1), ...dates.slice(-1)];
  const describeDay = (index: number) =>
    `${formatCount(values[index] ?? 0, 'read')} on ${dates[index]}`;

  return (
    <Card className="gap-3">
      <View>
        <Text variant="caption" color="textTertiary">
          {`Reads · ${dateRange.join(' – ')}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="title" role={undefined}>
            {formatNumber(report.readCount)}
          </Text>
          <ChangeBadge report={report} />
        </View>
      </View>
      {report.readCount === 0 ? (
        <NoDataNote message={`No reads in the last ${values.length} days.`} />
      ) : (
        <Chart
          // A selection belongs to one period.
          key={values.length}
          label={`Reads per day, last ${values.length} days`}
          shape="line"
          color="accent"
          values={values}
          axisLabels={dateRange}
          describeValue={describeDay}
          summary={`Best day: ${describeDay(values.indexOf(Math.max(...values)))}`}
        />
      )}
    </Card>
  );
}
