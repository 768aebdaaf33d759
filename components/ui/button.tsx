import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { cn } from '@/lib/cn';
import { colors, type ColorName } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-accentFill', color: 'onAccent' },
  secondary: { className: 'border border-borderStrong', color: 'textPrimary' },
  light: { className: 'bg-white', color: 'background' },
  danger: { className: 'bg-danger', color: 'background' },
  link: { className: 'px-2', color: 'accent' },
  quiet: { className: 'px-2', color: 'textSecondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Artwork instead of `icon`, such as a provider's logo. */
  leading?: ReactNode;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isIconFilled,
  leading,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  const artwork = icon ? (
    <Icon icon={icon} size={isIconFilled ? 16 : 20} color={color} isFilled={isIconFilled} />
  ) : (
    leading
  );

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-button py-2',
        size === 'large' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        variantClassName,
        isLoading && 'opacity-80',
        className,
      )}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : artwork}
      <Text
        variant={size === 'large' ? 'bodyLarge' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
