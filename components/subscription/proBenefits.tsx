import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  { icon: ChartLine, title: 'Reading trends', description: 'Reads over 7, 30 and 90 days' },
  {
    icon: BookOpen,
    title: 'Chapter by chapter',
    description: 'Where readers stay and where they stop',
  },
  { icon: Star, title: 'Rating distribution', description: 'Every half star, beyond the average' },
  { icon: Bookmark, title: 'Library saves', description: 'How many readers kept your story' },
];

export function ProBenefits() {
  return (
    <View className="gap-5 px-3">
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} className="flex-row items-center gap-[18px]">
          <Icon icon={icon} color="accent" />
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
