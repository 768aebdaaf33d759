import { View } from 'react-native';

import { useCoverDesign } from '@/hooks/cover/useCoverDesign';
import { getCoverPalette } from '@/lib/cover/palettes';
import { getInitials } from '@/lib/format/initials';
import { useServices } from '@/providers/servicesProvider';

import { Text } from './text';

type AvatarProps = {
  name: string;
  /** Selects the colours; pass the handle, which outlives a changed name. */
  seed: string;
  size?: number;
};

export function Avatar({ name, seed, size = 48 }: AvatarProps) {
  const { LinearGradient } = useServices();
  const design = useCoverDesign(seed);
  const palette = design && getCoverPalette(design);

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full bg-card"
      style={{ width: size, height: size }}
    >
      {palette && (
        <LinearGradient
          colors={[palette.top, palette.bottom]}
          style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
        >
          <Text
            variant="cardTitle"
            allowFontScaling={false}
            style={{ color: palette.text, fontSize: size * 0.38, lineHeight: size * 0.56 }}
          >
            {getInitials(name)}
          </Text>
        </LinearGradient>
      )}
    </View>
  );
}
