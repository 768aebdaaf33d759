import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

type PageLinkProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  disabled?: boolean;
};

/** A text button whose accent keeps its contrast on the light and sepia pages. */
export function PageLink({ label, onPress, accessibilityLabel = label, disabled }: PageLinkProps) {
  const palette = useReaderPalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 shrink items-center justify-center px-2"
    >
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        weight="semibold"
        style={{ color: palette.accent }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
