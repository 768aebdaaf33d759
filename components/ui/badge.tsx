import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, withOpacity } from '@/lib/theme/colors';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';

type BadgeTone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export type BadgeProps = { label: string; tone?: BadgeTone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  return (
    // The outer row keeps the badge at its content's width inside a column.
    <View className="flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-md px-2 py-[3px]"
        style={{ backgroundColor: withOpacity(colors[color], 0.15) }}
      >
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text
          variant="micro"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
