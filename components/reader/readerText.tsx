import { Text, type TextProps } from '@/components/ui/text';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';

type ReaderTextProps = Omit<TextProps, 'color'> & { tone?: 'text' | 'secondaryText' | 'accent' };

/** Interface text in the reader's theme. */
export function ReaderText({ tone = 'text', style, ...props }: ReaderTextProps) {
  return <Text style={[{ color: useReaderPalette()[tone] }, style]} {...props} />;
}
