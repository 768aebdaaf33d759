/** The interface's colour tokens. Tailwind classes, icons and drawings all read this table. */
export const colors = {
  background: '#121212',
  surface: '#2A1A2E',
  card: '#1D171F',
  sunken: '#1D111F',
  border: '#3A2F3D',
  borderStrong: '#5E5162',
  textPrimary: '#F5F1F6',
  textSecondary: '#BDB5C0',
  textTertiary: '#998F9D',
  accent: '#FF4D8D',
  accentFill: '#CF1D5D',
  onAccent: '#FFFFFF',
  success: '#5CCB8A',
  warning: '#F0BA32',
  danger: '#FF8577',
  info: '#7DB1FF',
  infoFill: '#1E4F9E',
  shadow: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
