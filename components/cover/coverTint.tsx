import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useCoverDesign } from '@/hooks/cover/useCoverDesign';
import { useCoverSource } from '@/hooks/cover/useCoverSource';
import { getCoverPalette, getTintColor } from '@/lib/cover/palettes';
import { colors, withOpacity } from '@/lib/theme/colors';
import { useServices } from '@/providers/servicesProvider';

import type { CoverWork } from './cover';

// The opacities are low enough that secondary text, where it starts in the fade, keeps its contrast
// on the brightest palette or a white image.
const PALETTE_OPACITY = 0.6;
const FADES = {
  down: { end: { x: 0, y: 1 }, finalOpacity: 1, imageOpacity: 0.4 },
  right: { end: { x: 1, y: 0 }, finalOpacity: 0.6, imageOpacity: 0.28 },
};

type CoverTintProps = { work: CoverWork; fade: keyof typeof FADES };

/** Fills its parent with the cover's colour, fading into the screen's background. */
export function CoverTint({ work, fade }: CoverTintProps) {
  const { LinearGradient } = useServices();
  const design = useCoverDesign(work.id);
  const source = useCoverSource(work.coverKey, 'list');
  const { end, finalOpacity, imageOpacity } = FADES[fade];
  const tintColor = design && withOpacity(getTintColor(getCoverPalette(design)), PALETTE_OPACITY);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      {source ? (
        <Image
          source={source}
          // Cropping to a wide area would leave only the colours of the cover's middle.
          contentFit="fill"
          blurRadius={40}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { opacity: imageOpacity }]}
        />
      ) : (
        <View className="absolute inset-0" style={{ backgroundColor: tintColor }} />
      )}
      <LinearGradient
        colors={[withOpacity(colors.background, 0), withOpacity(colors.background, finalOpacity)]}
        start={{ x: 0, y: 0 }}
        end={end}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
