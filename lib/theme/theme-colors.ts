import colors from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ColorToken = keyof typeof colors.light | keyof typeof colors.fixed;
export type ThemeColors = Record<ColorToken, string>;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: { ...colors.light, ...colors.fixed },
  dark: { ...colors.dark, ...colors.fixed },
};
