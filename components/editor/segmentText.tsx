import type { TextStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Segment } from '@/lib/editor/differences';
import type { TextDirection } from '@/lib/text/direction';
import { fonts } from '@/lib/theme/fonts';

type SegmentTextProps = {
  segments: Segment[];
  direction: TextDirection;
  accessibilityLabel?: string;
  changeStyles: Partial<Record<Segment['kind'], TextStyle>>;
};

const proseStyle = { fontFamily: fonts.serif.regular, fontSize: 16, lineHeight: 24 };

export function SegmentText({
  segments,
  direction,
  changeStyles,
  accessibilityLabel,
}: SegmentTextProps) {
  return (
    <Text
      color="textSecondary"
      accessibilityLabel={accessibilityLabel}
      style={[
        proseStyle,
        { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'auto' },
      ]}
    >
      {segments.map(({ kind, text }, index) =>
        kind === 'unchanged' ? (
          text
        ) : (
          <Text key={index} testID={`${kind}-text`} style={[proseStyle, changeStyles[kind]]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
