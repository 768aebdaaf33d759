import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatAverageRating, type RatingTotals } from '@/lib/format/numbers';

type WorkFactsProps = { totals: RatingTotals; facts: string[] };

/** The average rating, then `facts`. */
export function WorkFacts({ totals, facts }: WorkFactsProps) {
  const isRated = totals.ratingCount > 0;
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {isRated && <Icon icon={Star} size={13} color="warning" isFilled />}
      <Text variant="caption" color="textSecondary" numberOfLines={2} className="shrink">
        <Text variant="caption" color={isRated ? 'textPrimary' : 'textSecondary'}>
          {formatAverageRating(totals)}
        </Text>
        {facts.map((fact) => ` · ${fact}`).join('')}
      </Text>
    </View>
  );
}
