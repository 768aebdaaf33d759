import { colors } from './colors';
import { readerThemes } from './readerThemes';

function getLuminance(hexColor: string): number {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('contrast', () => {
  it.each([
    'textPrimary',
    'textSecondary',
    'textTertiary',
    'accent',
    'success',
    'warning',
    'danger',
    'info',
  ] as const)('is at least 5:1 for %s on every ground', (name) => {
    const grounds = [colors.background, colors.surface, colors.card, colors.sunken];

    const contrasts = grounds.map((ground) => getContrast(colors[name], ground));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(5);
  });

  it.each(['accentFill', 'infoFill'] as const)('is at least 5:1 for white on %s', (name) => {
    expect(getContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(5);
  });

  it.each(Object.entries(readerThemes))('is at least 4.5:1 in the %s reader theme', (_, theme) => {
    const contrasts = [theme.text, theme.secondaryText, theme.accent].flatMap((textColor) =>
      [theme.page, theme.bars, theme.highlight].map((ground) => getContrast(textColor, ground)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
