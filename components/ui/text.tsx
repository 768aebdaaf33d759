import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/lib/theme/colors';
import { fonts } from '@/lib/theme/fonts';
import { textVariants, type TextVariant } from '@/lib/theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Selects the sans-serif font of that weight. */
  weight?: 'regular' | 'semibold';
};

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

/** Font, size and colour come from the props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        textVariants[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts.sans[weight] },
        style,
      ]}
      {...props}
    />
  );
}
