import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { colors, withOpacity } from '@/lib/theme/colors';

import { Button, type ButtonProps } from './button';

const MARGIN = 18;

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = Pick<
  ButtonProps,
  'label' | 'icon' | 'isIconFilled' | 'onPress' | 'isLoading' | 'accessibilityLabel'
>;

export function FloatingButton(props: FloatingButtonProps) {
  const insets = useScreenInsets();
  return (
    <View
      className="absolute rounded-button bg-background"
      style={{
        right: insets.right + MARGIN,
        bottom: insets.bottom + MARGIN,
        boxShadow: `0 6px 20px ${withOpacity(colors.shadow, 0.55)}`,
      }}
    >
      <Button {...props} />
    </View>
  );
}
