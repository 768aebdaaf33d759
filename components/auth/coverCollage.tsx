import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DefaultCover } from '@/components/cover/defaultCover';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import type { Category } from '@/lib/api/schema.gen';
import { CATEGORY_LABELS } from '@/lib/labels/categories';
import { colors, withOpacity } from '@/lib/theme/colors';
import { useServices } from '@/providers/servicesProvider';

const COVERS: { category: Category; paletteIndex: number; motifIndex: number }[] = [
  { category: 'paranormal', paletteIndex: 10, motifIndex: 0 },
  { category: 'romance', paletteIndex: 2, motifIndex: 2 },
  { category: 'adventure', paletteIndex: 1, motifIndex: 1 },
  { category: 'historical', paletteIndex: 11, motifIndex: 3 },
  { category: 'science_fiction', paletteIndex: 5, motifIndex: 5 },
  { category: 'mystery', paletteIndex: 3, motifIndex: 4 },
  { category: 'fantasy', paletteIndex: 0, motifIndex: 0 },
  { category: 'poetry', paletteIndex: 6, motifIndex: 4 },
  { category: 'thriller', paletteIndex: 8, motifIndex: 2 },
  { category: 'short_stories', paletteIndex: 7, motifIndex: 1 },
  { category: 'literary', paletteIndex: 4, motifIndex: 4 },
  { category: 'humor', paletteIndex: 9, motifIndex: 3 },
];

const GAP = 12;
const SHADE_COLORS = [0.55, 0.05, 0.25, 1].map((opacity) =>
  withOpacity(colors.background, opacity),
);
const SHADE_LOCATIONS = [0, 0.2, 0.6, 0.97];

/** A rotated grid of default covers, one per category, under a gradient. Fills its parent. */
export function CoverCollage() {
  const { LinearGradient } = useServices();
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const coverWidth = isTablet ? 172 : 122;
  const columnCount = Math.ceil(width / (coverWidth + GAP)) + 1;
  const rowCount = isTablet ? 4 : 3;

  function renderColumn(columnIndex: number) {
    const covers = Array.from(
      { length: rowCount },
      (_, rowIndex) =>
        COVERS[(rowIndex * 4 + columnIndex + Math.floor(columnIndex / 4) * 2) % COVERS.length],
    );
    return (
      <View key={columnIndex} style={{ gap: GAP * 2, marginTop: columnIndex % 2 ? 0 : -18 }}>
        {covers.map(
          (cover) =>
            cover && (
              <DefaultCover
                key={cover.category}
                design={cover}
                title={CATEGORY_LABELS[cover.category]}
                width={coverWidth}
              />
            ),
        )}
      </View>
    );
  }

  return (
    <View aria-hidden className="absolute inset-0 items-center overflow-hidden">
      <View
        className="flex-row"
        style={{
          gap: GAP,
          marginTop: isTablet ? -110 : 8,
          transform: [{ rotate: '-9deg' }],
          transformOrigin: 'center top',
        }}
      >
        {Array.from({ length: columnCount }, (_, columnIndex) => renderColumn(columnIndex))}
      </View>
      <LinearGradient
        colors={SHADE_COLORS}
        locations={SHADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
