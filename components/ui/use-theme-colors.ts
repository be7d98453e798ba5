import { useColorScheme } from 'react-native';
import { THEME_COLORS, type ThemeColors } from '@/lib/theme/theme-colors';

/** The token values of the system's color scheme, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
