import { colors } from './colors';

export type ReaderThemeName = 'light' | 'sepia' | 'dark';

export type ReaderTheme = {
  page: string;
  bars: string;
  text: string;
  secondaryText: string;
  divider: string;
  accent: string;
  /** Background of the paragraph that is being read aloud. */
  highlight: string;
  statusBarStyle: 'light' | 'dark';
};

export const readerThemes: Record<ReaderThemeName, ReaderTheme> = {
  light: {
    page: '#FCFBF8',
    bars: '#EFECE6',
    text: '#1F1B1D',
    secondaryText: '#625B5E',
    divider: '#D5D0C8',
    accent: '#B8164F',
    highlight: '#F9E4E8',
    statusBarStyle: 'dark',
  },
  sepia: {
    page: '#F6EDDC',
    bars: '#EBDFC8',
    text: '#43342A',
    secondaryText: '#6B5A4B',
    divider: '#CFC1A8',
    accent: '#B8164F',
    highlight: '#EEDAB4',
    statusBarStyle: 'dark',
  },
  dark: {
    page: colors.background,
    bars: colors.surface,
    text: '#CFC9D1',
    secondaryText: colors.textTertiary,
    divider: colors.border,
    accent: colors.accent,
    highlight: '#35192A',
    statusBarStyle: 'light',
  },
};
