import { cn } from '@/lib/cn';

import { Icon, type IconProps } from './icon';
import { Touchable } from './touchable';

type IconButtonProps = IconProps & {
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  disabled?: boolean;
  className?: string;
};

export function IconButton({
  label,
  onPress,
  isSelected,
  disabled,
  className,
  color = 'textPrimary',
  ...iconProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn('h-11 w-11 items-center justify-center rounded-full', className)}
    >
      <Icon color={isSelected ? 'accent' : color} {...iconProps} />
    </Touchable>
  );
}
