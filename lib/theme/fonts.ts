/**
 * Font family names. Each weight and style is a separate file, because Android does not select
 * a run-time font's variant from `fontWeight` or `fontStyle`.
 */
export const fonts = {
  serif: {
    regular: 'Literata_400Regular',
    italic: 'Literata_400Regular_Italic',
    semibold: 'Literata_600SemiBold',
    bold: 'Literata_700Bold',
    boldItalic: 'Literata_700Bold_Italic',
  },
  sans: {
    regular: 'Inter_400Regular',
    italic: 'Inter_400Regular_Italic',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    boldItalic: 'Inter_700Bold_Italic',
  },
} as const;
