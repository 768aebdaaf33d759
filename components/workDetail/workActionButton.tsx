import type { LucideIcon } from 'lucide-react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

type WorkActionButtonProps = {
  icon: LucideIcon;
  label: string;
  /** Names the action where `label` names a state, as "In Library" does. */
  accessibilityLabel?: string;
  isActive?: boolean;
  isIconFilled?: boolean;
  onPress: () => void;
};

export function WorkActionButton({
  icon,
  label,
  accessibilityLabel = label,
  isActive = false,
  isIconFilled = isActive,
  onPress,
}: WorkActionButtonProps) {
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 py-2"
    >
      <Icon icon={icon} color={color} isFilled={isIconFilled} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="max-w-full text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
