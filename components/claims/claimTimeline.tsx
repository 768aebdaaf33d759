import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ClaimEvent } from '@/lib/api/schema.gen';
import { CLAIM_STATE_LABELS } from '@/lib/claims/labels';
import { formatDateTime } from '@/lib/format/dates';
import { colors } from '@/lib/theme/colors';

const COMPACT_REASON_LINE_COUNT = 2;

type EntryProps = { event: ClaimEvent; isLatest: boolean; isCompact: boolean };

function TimelineEntry({ event, isLatest, isCompact }: EntryProps) {
  const { event: label, tone } = CLAIM_STATE_LABELS[event.state];
  const dotColor = isLatest && tone !== 'neutral' ? colors[tone] : colors.textTertiary;
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dotColor }} />
        {!isLatest && <View className="mt-1.5 w-px flex-1 bg-borderStrong" />}
      </View>
      <View className={isLatest ? 'flex-1 gap-0.5' : 'flex-1 gap-0.5 pb-3'}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight={isLatest ? 'semibold' : 'regular'}>{label}</Text>
          <Text variant="caption" color="textTertiary">
            {formatDateTime(event.at)}
          </Text>
        </View>
        {event.reason !== null && (
          <Text
            variant={isCompact ? 'caption' : 'body'}
            color="textSecondary"
            numberOfLines={isCompact ? COMPACT_REASON_LINE_COUNT : undefined}
          >
            {`Moderator: “${event.reason}”`}
          </Text>
        )}
      </View>
    </View>
  );
}

type ClaimTimelineProps = { timeline: ClaimEvent[]; isCompact?: boolean };

export function ClaimTimeline({ timeline, isCompact = false }: ClaimTimelineProps) {
  return (
    <View>
      {timeline.map((event, index) => (
        <TimelineEntry
          key={event.state}
          event={event}
          isLatest={index === timeline.length - 1}
          isCompact={isCompact}
        />
      ))}
    </View>
  );
}
