import { memo, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getCoverPalette, type CoverDesign } from '@/lib/cover/palettes';
import { layOutTitle, TITLE_BOX, TITLE_LINE_HEIGHT } from '@/lib/cover/titleLayout';
import { colors } from '@/lib/theme/colors';
import { fonts } from '@/lib/theme/fonts';
import { useServices } from '@/providers/servicesProvider';

import { CoverFrame } from './coverFrame';
import { MOTIFS } from './motifs';

const CANVAS_WIDTH = 200;
const AUTHOR_FONT_SIZE = 10;

type DefaultCoverProps = { design: CoverDesign; title: string; authorName?: string; width: number };

/** The drawn cover of a work without an uploaded one. It is artwork, so it ignores text scaling. */
export const DefaultCover = memo(function DefaultCover({
  design,
  title,
  authorName,
  width,
}: DefaultCoverProps) {
  const { LinearGradient } = useServices();
  const palette = getCoverPalette(design);
  const Motif = MOTIFS[design.motifIndex];
  const scale = width / CANVAS_WIDTH;
  const { fontSize, lines } = useMemo(() => layOutTitle(title), [title]);

  return (
    <CoverFrame width={width}>
      <LinearGradient colors={[palette.top, palette.bottom]} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 200 300">
          {Motif && <Motif palette={palette} />}
          <Rect width={5} height={300} fill={colors.shadow} opacity={0.18} />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        className="absolute inset-x-0 text-center"
        style={{
          top: TITLE_BOX.top * scale,
          color: palette.text,
          fontFamily: fonts.serif.semibold,
          fontSize: fontSize * scale,
          lineHeight: fontSize * scale * TITLE_LINE_HEIGHT,
        }}
      >
        {lines.join('\n')}
      </Text>
      {authorName !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="absolute inset-x-0 text-center uppercase"
          style={{
            bottom: 14 * scale,
            paddingHorizontal: 14 * scale,
            color: palette.text,
            fontFamily: fonts.sans.semibold,
            fontSize: AUTHOR_FONT_SIZE * scale,
            letterSpacing: scale,
          }}
        >
          {authorName}
        </Text>
      )}
    </CoverFrame>
  );
});
