import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, type ColorName } from '@/lib/theme/colors';

export type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** A colour outside the token table, such as a reader theme's. Overrides `color`. */
  tint?: string;
  isFilled?: boolean;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textSecondary',
  tint,
  isFilled,
}: IconProps) {
  const strokeColor = tint ?? colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={isFilled ? strokeColor : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}
