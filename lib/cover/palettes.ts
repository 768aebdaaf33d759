export type CoverPalette = {
  top: string;
  bottom: string;
  motif: string;
  text: string;
  isLight?: boolean;
};

/** Identifies one default cover among the palettes and motifs. */
export type CoverDesign = { paletteIndex: number; motifIndex: number };

export const MOTIF_COUNT = 6;
export const COVER_ASPECT_RATIO = 2 / 3;

/** The order is permanent: changing it would change every work's default cover. */
export const COVER_PALETTES: readonly CoverPalette[] = [
  { top: '#1B1F4B', bottom: '#5B3A8C', motif: '#FFC98B', text: '#FFF4E4' },
  { top: '#0B3440', bottom: '#1F7A7A', motif: '#F6E2A8', text: '#F3FBF8' },
  { top: '#4A0F2B', bottom: '#B5304F', motif: '#FFB9A3', text: '#FFF1EC' },
  { top: '#F7E8CF', bottom: '#EBB980', motif: '#A8432A', text: '#3A1F14', isLight: true },
  { top: '#10281C', bottom: '#3F6B3A', motif: '#E3D581', text: '#F6F7E4' },
  { top: '#141821', bottom: '#39465E', motif: '#FF7A59', text: '#F2F4F8' },
  { top: '#FBE0E2', bottom: '#E79AB0', motif: '#7A2950', text: '#3F1228', isLight: true },
  { top: '#062A55', bottom: '#2173B8', motif: '#BFE6FF', text: '#F2F9FF' },
  { top: '#3B1A0B', bottom: '#B4571C', motif: '#FFD98A', text: '#FFF5E3' },
  { top: '#DDEFE8', bottom: '#8FC4B8', motif: '#17565A', text: '#0E3033', isLight: true },
  { top: '#2A0F3A', bottom: '#93307F', motif: '#8EF0D8', text: '#FBF0FF' },
  { top: '#191513', bottom: '#4B3D33', motif: '#D9B25F', text: '#F8EFDC' },
];

export function getCoverPalette({ paletteIndex }: CoverDesign): CoverPalette {
  const palette = COVER_PALETTES[paletteIndex];
  if (!palette) throw new RangeError(`paletteIndex ${paletteIndex} has no palette`);
  return palette;
}

/** The palette's saturated dark colour, on which the interface's light text stays legible. */
export function getTintColor(palette: CoverPalette): string {
  return palette.isLight ? palette.motif : palette.bottom;
}
